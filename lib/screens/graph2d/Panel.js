import Plus from 'lucide-react-native/icons/plus';
import {range} from 'd3-array';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MODES, rangesOf} from '../../plot';
import {
  Button,
  Chip,
  Formula,
  Label,
  Segmented,
  space,
  spokenFormula,
} from '../../ui';
import {RangeRow} from '../graph';
import {FunctionCard} from './FunctionCard';
import {Problem} from './Problem';

const PLANE = [{name: 'x'}, {name: 'y'}];

const PAGES = {
  xy: {
    label: 'y = f(x)',
    axes: PLANE,
    examples: ['x^2-2', '2\\sin x', '\\tan x'],
  },
  xyHeat: {
    label: 'z = f(x, y)',
    axes: PLANE,
    examples: ['\\sin x\\cos y', 'x^2-y^2'],
  },
  complex: {
    label: 'w = f(z)',
    axes: ['Re', 'Im'].map((part) => ({
      name: `${part} z`,
      latex: `\\operatorname{${part}}z`,
    })),
    examples: ['z^3-1', '\\sin(1/z)'],
  },
};

const MODE_OPTIONS = Object.entries(PAGES).map(([value, {label}]) => ({
  value,
  label,
}));

const styles = StyleSheet.create({
  add: {alignSelf: 'flex-start'},
  examples: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  example: {height: 26, justifyContent: 'center', marginHorizontal: space.xs},
});

/** The mode, the functions and the ranges. */
export function Panel({graph, content, draft, session}) {
  const {t} = useTranslation();
  const {mode, functions} = graph;
  const {axes, examples} = PAGES[mode];
  const most = MODES[mode].mostFunctions;
  const isEmpty = functions.length === 0;
  const setRanges = (changed) =>
    draft.setRanges({...rangesOf(graph), ...changed});

  return (
    <>
      <Segmented
        label={t('graph.mode')}
        options={MODE_OPTIONS}
        value={mode}
        onChange={draft.setMode}
      />
      {range(functions.length).map((index) => (
        <FunctionCard
          key={index}
          graph={graph}
          index={index}
          draft={draft}
          onEdit={() => draft.startTyping(index)}>
          {index !== draft.typedIndex && content?.[index]?.problem && (
            <Problem problem={content[index].problem} session={session} />
          )}
        </FunctionCard>
      ))}
      {functions.length < most && (
        <Button
          variant={isEmpty ? 'plain' : 'link'}
          icon={Plus}
          label={t('graph.addFunction')}
          onPress={draft.startNew}
          style={!isEmpty && styles.add}
        />
      )}
      {functions.length === most && most > 1 && (
        <Label variant="caption" tone="soft">
          {t('graph.full', {most})}
        </Label>
      )}
      {isEmpty && (
        <View style={styles.examples}>
          <Label variant="caption" tone="soft">
            {t('graph.examples')}
          </Label>
          {examples.map((latex) => (
            <Chip
              accessibilityLabel={spokenFormula(t, latex)}
              key={latex}
              onPress={() => draft.add(latex)}>
              <Formula
                latex={`\\vphantom{x^2y}${latex}`}
                size={15}
                style={styles.example}
              />
            </Chip>
          ))}
        </View>
      )}
      {mode === 'xyHeat' && (
        <Segmented
          showLabel
          label={t('graph.style')}
          options={[
            {value: 'heat', label: t('graph.heat')},
            {value: 'contours', label: t('graph.contours')},
          ]}
          value={graph.style}
          onChange={draft.setStyle}
        />
      )}
      <RangeRow
        {...axes[0]}
        min={graph.xMin}
        max={graph.xMax}
        onChange={(xMin, xMax) => setRanges({xMin, xMax})}
      />
      <RangeRow
        {...axes[1]}
        min={graph.yMin}
        max={graph.yMax}
        onChange={(yMin, yMax) => setRanges({yMin, yMax})}
      />
    </>
  );
}
