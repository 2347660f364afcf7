import {memo, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import {typesetFormula} from '../../../typeset';
import {Icon} from '../../controls/Icon';
import {Label} from '../../controls/Label';
import {PictureView} from '../../pictures/PictureView';
import {colors, radius, shadows} from '../../theme';

export const KEY_GAP = 6;

const FACE_SIZE = 19;
const FACE_SHARE = 0.68;
const SLOT = `\\textcolor{${colors.teal}}{\\blacksquare}`;
const ACTIVATE = [{name: 'activate'}];

const styles = StyleSheet.create({
  cell: {flexBasis: 0, padding: KEY_GAP / 2, cursor: 'pointer'},
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    boxShadow: shadows.key,
  },
  plain: {backgroundColor: colors.control},
  paper: {backgroundColor: colors.paper},
  dim: {backgroundColor: colors.hairline},
  primary: {backgroundColor: colors.blue},
  selected: {backgroundColor: colors.ink},
  pressed: {opacity: 0.5},
  disabled: {opacity: 0.35},
  sign: {fontSize: 19, lineHeight: 24},
  word: {fontSize: 14},
  longWord: {fontSize: 12},
});

// The strut puts the letters of a row on one baseline.
const faceLatex = (latex) =>
  `{${latex.replaceAll('■', `{${SLOT}}`)}}\\mathstrut`;

function Drawing({latex, room}) {
  const picture = useMemo(
    () =>
      typesetFormula(faceLatex(latex), {
        fontSize: FACE_SIZE,
        display: false,
      }),
    [latex],
  );
  const scale = Math.min(
    1,
    (room.width * FACE_SHARE) / picture.width,
    (room.height * FACE_SHARE) / picture.height,
  );
  return <PictureView picture={picture} scale={scale} />;
}

function Words({text, tone}) {
  const wordStyle = text.length > 5 ? styles.longWord : styles.word;
  return (
    <Label
      tone={tone}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={text.length === 1 ? styles.sign : wordStyle}>
      {text}
    </Label>
  );
}

// Fingers and the mouse are heard by the grid. A screen reader presses the key itself.
const activation = (press) =>
  Platform.OS === 'web'
    ? {tabIndex: -1, onClick: ({detail}) => detail === 0 && press()}
    : {accessibilityActions: ACTIVATE, onAccessibilityAction: press};

export const Key = memo(({spec, width, height, isPressed, onPress}) => {
  const {t} = useTranslation();
  const {icon, latex, look = 'plain', selected, disabled} = spec;
  const text = spec.label ? t(spec.label) : spec.text;
  const tone = selected || look === 'primary' ? 'white' : 'ink';
  return (
    <View
      accessible
      role="button"
      aria-label={spec.name ? t(spec.name) : (spec.word ?? text)}
      aria-pressed={selected}
      aria-disabled={disabled}
      accessibilityState={{selected}}
      {...activation(() => onPress(spec))}
      style={[styles.cell, {flexGrow: spec.span ?? 1}]}>
      <View
        style={[
          styles.key,
          styles[selected ? 'selected' : look],
          isPressed && styles.pressed,
          disabled && styles.disabled,
        ]}>
        {icon && <Icon icon={icon} tone={tone} size={20} />}
        {latex && <Drawing latex={latex} room={{width, height}} />}
        {text && <Words text={text} tone={tone} />}
      </View>
    </View>
  );
});
Key.displayName = 'Key';
