import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Sliders from 'lucide-react-native/icons/sliders-horizontal';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Formula,
  Icon,
  IconButton,
  Label,
  Message,
  Touchable,
  colors,
  radius,
  space,
} from '../../ui';
import {TASKS} from './tasks';
import {useAnswer} from './use-answer';

const USUAL_CHOICES = {};
const PREVIEW_SIZE = 15;
// Typesetting more than this for a glance would hold the whole list up.
const LONGEST_PREVIEW = 600;

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  ruled: {borderTopWidth: 1, borderColor: colors.hairline},
  best: {borderRadius: radius.control, backgroundColor: colors.mint},
  task: {
    flex: 1,
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
  },
  words: {flex: 1, gap: 2},
});

function Preview({answer, hint, tone}) {
  if (!answer || answer.latex.length > LONGEST_PREVIEW) {
    return (
      <Label variant="caption" tone={tone}>
        {hint}
      </Label>
    );
  }
  const {latex, typeName, notes} = answer;
  return (
    <>
      {typeName && <Message message={typeName} tone={tone} />}
      {latex !== '' && (
        <Formula
          latex={`\\mathstrut ${latex}`}
          size={PREVIEW_SIZE}
          minScale={0.75}
          color={tone === 'ink' ? colors.ink : colors.softInk}
        />
      )}
      {notes.map((note) => (
        <Message key={note.code} message={note} tone={tone} />
      ))}
    </>
  );
}

/** A task with its answer. A tap places that, unless there is something to choose first. */
export function TaskRow({offer, question, isFirst, onOpen, onPlace}) {
  const {t} = useTranslation();
  const {icon, title, hint} = TASKS[offer.task];
  const {value: answer, busy} = useAnswer(
    question,
    offer,
    offer.isReady && USUAL_CHOICES,
  );
  const hasChoice =
    offer.variables.length > 1 ||
    offer.operations.length > 1 ||
    (question.statements.length > 1 && !offer.takesWhole);
  const placesAtOnce = Boolean(answer?.latex) && !hasChoice;
  const hasOptions = placesAtOnce && offer.asks !== null;
  const isBest = isFirst && offer.isReady;

  return (
    <View style={[styles.row, !isFirst && styles.ruled, isBest && styles.best]}>
      <Touchable
        onPress={placesAtOnce ? () => onPlace(answer) : onOpen}
        style={styles.task}>
        <Icon icon={icon} tone="blue" />
        <View style={styles.words}>
          <Label variant="strong">{t(title)}</Label>
          <Preview
            answer={answer}
            hint={t(busy && offer.isReady ? 'solveSheet.working' : hint)}
            tone={isBest ? 'ink' : 'soft'}
          />
        </View>
        {!hasOptions && <Icon icon={ChevronRight} tone="soft" size={20} />}
      </Touchable>
      {hasOptions && (
        <IconButton
          icon={Sliders}
          tone="soft"
          label={t('solveSheet.options', {task: t(title)})}
          onPress={onOpen}
        />
      )}
    </View>
  );
}
