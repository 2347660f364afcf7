import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {aspectOf, plotBox} from '../../plot';
import {useStore} from '../../services';
import {useLayoutSize, useSettled} from '../../ui';
import {GraphFrame, GraphRoute, usePlacing} from '../graph';
import {FunctionDock} from './FunctionDock';
import {Panel} from './Panel';
import {Plot} from './Plot';
import {Problem} from './Problem';
import {withSnapshot} from './snapshots';
import {isWritten, useDraft, withoutBlanks} from './use-draft';
import {usePlot} from './use-plot';

const UNMEASURED = {width: 390, height: 390};

const styles = StyleSheet.create({
  fill: {flex: 1},
  problem: {position: 'absolute', left: 0, right: 0, bottom: 0},
});

function Editor({session, start, isNew}) {
  const {t} = useTranslation();
  const store = useStore();
  const {variables} = session.document;
  const draft = useDraft(start, isNew, variables);
  const {typedIndex} = draft;
  const isTyping = typedIndex !== null;

  const [measured, onLayout] = useLayoutSize();
  const size = measured ?? UNMEASURED;
  const box = useMemo(() => plotBox(draft.mode, size), [draft.mode, size]);
  const graph = useMemo(() => draft.graphIn(box), [draft, box]);
  const plot = usePlot(graph, variables, box);

  // A formula is unfinished after most keys, so its problem waits for a pause.
  const typed = graph.functions[typedIndex];
  const typedProblem =
    useSettled(typed) === typed && typed && plot.content?.[typedIndex]?.problem;

  const placing = usePlacing({
    kind: 'graph2d',
    session,
    isDirty: draft.isDirty,
    makePayload(controls) {
      const aspect = start?.aspect ?? aspectOf(box);
      const placed = withoutBlanks(draft.graphIn({width: 1, height: aspect}));
      return withSnapshot({...placed, aspect}, session.document, {
        ...controls,
        store,
      });
    },
  });

  return (
    <GraphFrame
      title={t('graph.title2d')}
      placing={placing}
      canPlace={graph.functions.some(
        (latex, at) => isWritten(latex) && !plot.content?.[at]?.problem,
      )}
      plot={
        <View style={styles.fill} onLayout={onLayout}>
          <Plot
            {...{graph, variables, plot, size, box, isTyping}}
            onRanges={draft.setRanges}
            onReset={draft.resetRanges}
          />
          {Boolean(typedProblem) && (
            <Problem
              problem={typedProblem}
              session={session}
              style={styles.problem}
            />
          )}
        </View>
      }
      dock={
        isTyping && (
          <FunctionDock
            key={typedIndex}
            graph={graph}
            index={typedIndex}
            onChange={(latex) => draft.setFunction(typedIndex, latex)}
            onDone={draft.finishTyping}
          />
        )
      }>
      <Panel {...{graph, draft, session}} content={plot.content} />
    </GraphFrame>
  );
}

export function Graph2D() {
  const {t} = useTranslation();
  return <GraphRoute title={t('graph.title2d')} Editor={Editor} />;
}
