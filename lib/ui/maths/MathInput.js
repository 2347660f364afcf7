import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Label} from '../controls/Label';
import {FieldFrame} from '../controls/TextField';
import {Touchable} from '../controls/Touchable';
import {Formula} from '../pictures/Formula';
import {TARGET, space} from '../theme';
import {MathSheet} from './MathSheet';

const styles = StyleSheet.create({
  value: {
    flex: 1,
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  formula: {flexShrink: 1},
});

/** A form's field that shows a formula, and opens the maths keyboard to change it. */
export function MathInput({
  value,
  prefix = '',
  placeholder,
  validate,
  onChange,
  ...frameProps
}) {
  const [isOpen, setIsOpen] = useState(false);
  const {label} = frameProps;
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={label}
        onPress={() => setIsOpen(true)}
        style={styles.value}>
        {Boolean(prefix || value) && (
          <Formula latex={`${prefix} ${value}`} style={styles.formula} />
        )}
        {!value && (
          <Label tone="soft" numberOfLines={1} style={styles.formula}>
            {placeholder}
          </Label>
        )}
      </Touchable>
      {isOpen && (
        <MathSheet
          title={label}
          initial={value}
          prefix={prefix}
          validate={validate}
          onDone={(latex) => {
            setIsOpen(false);
            onChange(latex);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
