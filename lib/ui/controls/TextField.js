import {useState} from 'react';
import {Platform, StyleSheet, TextInput, View} from 'react-native';
import {TARGET, colors, radius, space, textStyles} from '../theme';
import {Label} from './Label';

const styles = StyleSheet.create({
  field: {gap: space.xs},
  box: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.control,
    backgroundColor: colors.paper,
  },
  focused: {borderColor: colors.blue, boxShadow: `0 0 0 1px ${colors.blue}`},
  invalid: {borderColor: colors.red, boxShadow: `0 0 0 1px ${colors.red}`},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    padding: space.md,
    fontFamily: textStyles.body.fontFamily,
    fontSize: 16,
    color: colors.ink,
    // The box around the input shows its focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  latex: {...textStyles.mono, fontSize: 14, verticalAlign: 'top'},
});

/** The label, box and error around any input. */
export function FieldFrame({
  label,
  hideLabel,
  error,
  isFocused,
  leading,
  trailing,
  style,
  children,
}) {
  return (
    <View style={[styles.field, style]}>
      {!hideLabel && (
        <Label aria-hidden variant="caption" tone="soft">
          {label}
        </Label>
      )}
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          error && styles.invalid,
        ]}>
        {leading}
        {children}
        {trailing}
      </View>
      {Boolean(error) && (
        <Label role="alert" variant="caption" tone="red">
          {error}
        </Label>
      )}
    </View>
  );
}

export function TextField({
  label,
  hideLabel,
  error,
  leading,
  trailing,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame
      {...{label, hideLabel, error, isFocused, leading, trailing, style}}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colors.faintInk}
        cursorColor={colors.red}
        disableFullscreenUI
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputStyle]}
        {...inputProps}
      />
    </FieldFrame>
  );
}

/** The props of a TextInput that takes LaTeX. */
export const LATEX_INPUT = {
  multiline: true,
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
  // The only iOS keyboard that leaves quotes and dashes as they were typed.
  keyboardType: Platform.select({ios: 'ascii-capable'}),
};

export function LatexField({inputStyle, ...fieldProps}) {
  return (
    <TextField
      {...LATEX_INPUT}
      inputStyle={[styles.latex, inputStyle]}
      {...fieldProps}
    />
  );
}
