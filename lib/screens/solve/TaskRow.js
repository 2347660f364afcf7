import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Sliders from 'lucide-react-native/icons/sliders-horizontal';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Formula,
  IconButton,
  Label,
  ListRow,
  Message,
  colors,
  radius,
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
  task: {flex: 1},
  answer: {marginVertical: 2},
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
          style={styles.answer}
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
      <ListRow
        icon={icon}
        title={t(title)}
        // With no name of its own, the row is read out with its answer.
        aria-label={undefined}
        trailingIcon={hasOptions ? null : ChevronRight}
        onPress={placesAtOnce ? () => onPlace(answer) : onOpen}
        style={styles.task}>
        <Preview
          answer={answer}
          hint={t(busy && offer.isReady ? 'solveSheet.working' : hint)}
          tone={isBest ? 'ink' : 'soft'}
        />
      </ListRow>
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
