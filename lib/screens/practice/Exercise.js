import {useIsFocused} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View, useWindowDimensions} from 'react-native';
import {
  Button,
  MathKeyboard,
  space,
  useIsSideways,
  useIsWide,
  useMathEditor,
} from '../../ui';
import {AnswerCard} from './AnswerCard';
import {Feedback} from './Feedback';
import {Figures} from './Figures';
import {SolutionSheet} from './SolutionSheet';
import {TaskCard} from './TaskCard';
import {useExercise} from './use-exercise';

// From this height on, the keys fit under everything else.
const TALL_FROM = 800;

const styles = StyleSheet.create({
  fill: {flex: 1},
  split: {flexDirection: 'row'},
  desk: {width: '100%', maxWidth: 1040, maxHeight: 460, margin: 'auto'},
  cards: {
    flexGrow: 1,
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
  tight: {gap: space.sm, paddingTop: space.sm},
  buttons: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  lastButtons: {paddingBottom: space.md},
  button: {flex: 1, paddingHorizontal: space.sm},
  beside: {flex: 1, paddingVertical: space.xs},
  figuresBeside: {margin: space.sm},
});

export function Exercise({stats, progress}) {
  const {t} = useTranslation();
  const isFocused = useIsFocused();
  const isWide = useIsWide();
  const isSideways = useIsSideways();
  const isTall = useWindowDimensions().height >= TALL_FROM;
  const exercise = useExercise(progress);
  const {task, status, mark} = exercise;
  const editor = useMathEditor(exercise.answer, exercise.setAnswer);
  const [isTyping, setIsTyping] = useState(isTall && !mark);
  const [showsSolution, setShowsSolution] = useState(false);
  const cards = useRef(null);

  const isSplit = isWide || isSideways;
  const hasKeysBelow = isTyping && !isSplit;
  const isCompact = isSideways || (hasKeysBelow && !isTall);
  const figures = {stats, attempts: progress.attempts};
  const isCorrect = mark?.verdict === 'correct';

  const check = () => {
    exercise.check();
    setIsTyping(false);
  };

  const next = () => {
    exercise.next();
    setShowsSolution(false);
    setIsTyping(isTall);
  };

  const showSolution = () => {
    exercise.reveal();
    setShowsSolution(true);
  };

  const submit = isCorrect ? next : check;

  return (
    <View style={[styles.fill, isSplit && styles.split, isWide && styles.desk]}>
      <View style={styles.fill}>
        <ScrollView
          ref={cards}
          onContentSizeChange={() =>
            cards.current.scrollToEnd({animated: false})
          }
          contentContainerStyle={[styles.cards, isCompact && styles.tight]}>
          {!isCompact && !isSplit && <Figures {...figures} />}
          <TaskCard
            task={task}
            status={status}
            isCompact={isCompact}
            onSkip={isCorrect ? null : next}
          />
          <AnswerCard
            editor={editor}
            verdict={mark?.verdict}
            active={isFocused}
            isCompact={isCompact}
            onSubmit={submit}
            onFocus={() => setIsTyping(true)}
          />
          {mark && !hasKeysBelow && <Feedback mark={mark} />}
        </ScrollView>
        <View style={[styles.buttons, !hasKeysBelow && styles.lastButtons]}>
          <Button
            label={t('practice.showSolution')}
            onPress={showSolution}
            style={styles.button}
          />
          <Button
            variant="primary"
            label={t(isCorrect ? 'practice.next' : 'practice.check')}
            onPress={submit}
            style={styles.button}
          />
        </View>
      </View>
      {hasKeysBelow && <MathKeyboard editor={editor} />}
      {isSplit && (
        <View style={styles.beside}>
          {isWide && <Figures {...figures} style={styles.figuresBeside} />}
          <MathKeyboard editor={editor} style={styles.fill} />
        </View>
      )}
      {showsSolution && (
        <SolutionSheet
          task={task}
          onNext={next}
          onClose={() => setShowsSolution(false)}
        />
      )}
    </View>
  );
}
