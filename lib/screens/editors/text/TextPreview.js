import {range} from 'd3-array';
import {memo, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {inflate} from '../../../document';
import {typesetText} from '../../../typeset';
import {
  Label,
  PictureView,
  Touchable,
  colors,
  radius,
  space,
  spokenFormula,
  useLayoutSize,
} from '../../../ui';

// A long text is drawn a band at a time, as it scrolls into view.
const BAND = 256;

const styles = StyleSheet.create({
  // The last lines can be scrolled clear of the buttons that float below.
  page: {padding: space.lg, paddingBottom: 72},
  fill: {flex: 1},
  words: {pointerEvents: 'none'},
  maths: {position: 'absolute', borderRadius: radius.control},
  chosen: {backgroundColor: colors.mint},
});

function InlineMaths({formula, isChosen, onChoose}) {
  const {t} = useTranslation();
  const {x: left, y: top, width, height} = inflate(formula, 3);
  return (
    <Touchable
      aria-label={spokenFormula(t, formula.latex)}
      hitSlop={space.md}
      onPress={() => onChoose(isChosen ? null : formula.latex)}
      style={[
        styles.maths,
        isChosen && styles.chosen,
        {left, top, width, height},
      ]}
    />
  );
}

function Band({picture, top, chosenLatex, onChoose}) {
  const height = Math.min(BAND, picture.height - top);
  const formulas = picture.formulas.filter(
    ({y}) => Math.max(y, 0) >= top && y < top + BAND,
  );
  return (
    <View>
      {formulas.map((formula) => (
        <InlineMaths
          key={`${formula.x} ${formula.y}`}
          formula={{...formula, y: formula.y - top}}
          isChosen={formula.latex === chosenLatex}
          onChoose={onChoose}
        />
      ))}
      <PictureView
        picture={picture}
        clip={{y: top, width: picture.width, height}}
        style={styles.words}
      />
    </View>
  );
}

/** The text as it will be drawn. Its inline maths can be tapped. */
export const TextPreview = memo(
  ({markdown, fontSize, chosenLatex, onChoose}) => {
    const {t} = useTranslation();
    const [size, onLayout] = useLayoutSize();
    const width = size && size.width - 2 * space.lg;
    const picture = useMemo(
      () =>
        width && markdown.trim()
          ? typesetText(markdown, {width, fontSize})
          : null,
      [fontSize, markdown, width],
    );
    return (
      <View style={styles.fill} onLayout={onLayout}>
        <FlatList
          data={range(0, picture?.height ?? 0, BAND)}
          keyExtractor={String}
          renderItem={({item: top}) => (
            <Band
              picture={picture}
              top={top}
              chosenLatex={chosenLatex}
              onChoose={onChoose}
            />
          )}
          ListEmptyComponent={
            size && <Label tone="soft">{t('formula.previewHint')}</Label>
          }
          initialNumToRender={3}
          windowSize={3}
          contentContainerStyle={styles.page}
          keyboardShouldPersistTaps="handled"
        />
      </View>
    );
  },
);
TextPreview.displayName = 'TextPreview';
