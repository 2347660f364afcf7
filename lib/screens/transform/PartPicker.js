import {useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {partAt, widerPart} from '../../rules';
import {typesetFormula} from '../../typeset';
import {
  Button,
  Label,
  Paper,
  PictureView,
  TARGET,
  colors,
  radius,
  space,
  spokenFormula,
  useLayoutSize,
} from '../../ui';
import {boxNear, highlightsOf} from './boxes';

const FONT_SIZE = 24;
const LEAST_HEIGHT = 88;

const styles = StyleSheet.create({
  paper: {
    minHeight: LEAST_HEIGHT,
    maxHeight: 168,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.control,
  },
  target: {cursor: 'pointer'},
  // Touches go to the paper, so that their place is measured from its corner.
  formula: {position: 'absolute', pointerEvents: 'none'},
  highlight: {
    position: 'absolute',
    borderRadius: radius.control,
    backgroundColor: colors.mint,
    opacity: 0.6,
  },
  caption: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  hint: {flex: 1},
});

function TappableFormula({subject, part, width, onPick}) {
  const {t} = useTranslation();
  const {latex} = subject;
  const lastTapped = useRef(null);
  const picture = useMemo(
    () =>
      typesetFormula(latex, {
        fontSize: FONT_SIZE,
        maxWidth: width - 2 * space.md,
        boxes: true,
      }),
    [latex, width],
  );
  const height = Math.max(LEAST_HEIGHT, picture.height + 2 * space.lg);
  const left = (width - picture.width) / 2;
  const top = (height - picture.height) / 2;

  function tap({locationX, locationY}) {
    const box = boxNear(picture, {x: locationX - left, y: locationY - top});
    const isRepeated = part && box === lastTapped.current;
    lastTapped.current = box;
    onPick((isRepeated && widerPart(subject, part)) || partAt(subject, box));
  }

  const spoken = spokenFormula(
    t,
    part ? latex.slice(part.start, part.end) : latex,
  );
  return (
    <View
      accessible
      role="img"
      aria-label={t('transform.selected', {part: spoken})}
      onStartShouldSetResponder={() => true}
      onResponderRelease={({nativeEvent}) => tap(nativeEvent)}
      style={[styles.target, {height}]}>
      <View style={[styles.formula, {left, top}]}>
        {part &&
          highlightsOf(picture, part).map(({x, y, ...size}) => (
            <View
              key={`${x} ${y}`}
              style={[styles.highlight, {left: x, top: y}, size]}
            />
          ))}
        <PictureView picture={picture} />
      </View>
    </View>
  );
}

/** The formula on paper. A tap selects a part, and another on the same spot widens it. */
export function PartPicker({subject, part, onPick}) {
  const {t} = useTranslation();
  const [frame, onLayout] = useLayoutSize();
  const wider = part && widerPart(subject, part);
  return (
    <>
      <Paper style={styles.paper}>
        <ScrollView testID="part-picker" onLayout={onLayout}>
          {frame && (
            <TappableFormula
              subject={subject}
              part={part}
              width={frame.width}
              onPick={onPick}
            />
          )}
        </ScrollView>
      </Paper>
      <View style={styles.caption}>
        <Label variant="caption" tone="soft" style={styles.hint}>
          {t(part ? 'transform.tapHint' : 'transform.wholeHint')}
        </Label>
        {part && (
          <Button
            variant="link"
            label={t('transform.selectMore')}
            disabled={!wider}
            onPress={() => onPick(wider)}
          />
        )}
      </View>
    </>
  );
}
