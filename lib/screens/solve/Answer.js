import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {LIMITS} from '../../document';
import {
  Formula,
  Label,
  Message,
  Notice,
  Paper,
  Progress,
  colors,
  radius,
  space,
} from '../../ui';
import {ValuePrompt} from '../variables';

const TONES = {
  ok: 'info',
  'needs-choice': 'info',
  'needs-variable': 'info',
  'no-unique-solution': 'warning',
  'no-closed-form': 'warning',
};

const styles = StyleSheet.create({
  answer: {gap: space.md},
  outdated: {opacity: 0.35},
  method: {gap: space.xs},
  paper: {
    minHeight: 80,
    justifyContent: 'center',
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.control,
  },
});

function Notes({answer, formula}) {
  const {t} = useTranslation();
  const [askedName, setAskedName] = useState(null);
  const {status, latex, notes, name} = answer;
  const offersNumber = status === 'no-closed-form' && !latex;
  const askForValue = {
    label: t('common.giveValue'),
    onPress: () => setAskedName(name),
  };
  return (
    <Notice
      tone={TONES[status] ?? 'error'}
      action={status === 'needs-variable' && askForValue}>
      {notes.map((note) => (
        <Message key={note.code} message={note} />
      ))}
      {offersNumber && (
        <Label variant="caption">{t('solveSheet.numericOffer')}</Label>
      )}
      {askedName && (
        <ValuePrompt
          name={askedName}
          document={formula.document}
          edit={formula.edit}
          onClose={() => setAskedName(null)}
        />
      )}
    </Notice>
  );
}

function Solution({answer: {latex, typeName, formula}}) {
  const {t} = useTranslation();
  if (latex.length > LIMITS.latex)
    return <Notice tone="error" text={t('solveSheet.tooLong')} />;
  return (
    <>
      {typeName && (
        <View style={styles.method}>
          <Message message={typeName} tone="soft" />
          <Formula latex={formula} size={15} />
        </View>
      )}
      <Paper style={styles.paper}>
        <Formula latex={latex} align="center" color={colors.blueText} />
      </Paper>
    </>
  );
}

/** A task's answer with its notes. While the next is worked out, the last one fades. */
export function Answer({work, formula}) {
  const {t} = useTranslation();
  const {latest, busy} = work;
  if (work.isStopped) {
    return (
      <Notice
        tone={work.error ? 'error' : 'info'}
        text={t(work.error ? 'common.failed' : 'common.cancelled')}
        action={{label: t('common.retry'), onPress: work.retry}}
      />
    );
  }
  return (
    <>
      {latest && (
        <View
          role="group"
          aria-label={t('solveSheet.answer')}
          aria-busy={busy}
          style={[styles.answer, busy && styles.outdated]}>
          {latest.latex !== '' && <Solution answer={latest} />}
          {latest.notes.length > 0 && (
            <Notes answer={latest} formula={formula} />
          )}
        </View>
      )}
      {busy && (
        <Progress
          label={t('solveSheet.working')}
          value={work.progress}
          onCancel={work.cancel}
        />
      )}
    </>
  );
}
