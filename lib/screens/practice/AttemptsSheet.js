import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {Formula, Icon, Label, Sheet, colors, space} from '../../ui';
import {modifiedText} from '../documents';

const styles = StyleSheet.create({
  list: {flexGrow: 0},
  attempt: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  working: {flex: 1, gap: space.xs},
});

const CORRECT = {
  icon: CircleCheck,
  tone: 'blue',
  name: 'practice.verdicts.correct',
};
const MISSED = {icon: CircleX, tone: 'red', name: 'practice.missed'};

function Attempt({attempt: {taskLatex, answerLatex, correct, at}}) {
  const {t, i18n} = useTranslation();
  const {icon, tone, name} = correct ? CORRECT : MISSED;
  return (
    <View style={styles.attempt}>
      <Icon icon={icon} tone={tone} size={20} />
      <View style={styles.working}>
        <Label
          variant="small"
          tone="soft">{`${t(name)} · ${modifiedText(at, i18n)}`}</Label>
        <Formula latex={`${taskLatex}\\ \\to\\ ${answerLatex}`} size={17} />
      </View>
    </View>
  );
}

export function AttemptsSheet({attempts, onClose}) {
  const {t} = useTranslation();
  return (
    <Sheet
      visible
      scroll={false}
      title={t('practice.attempts')}
      onClose={onClose}>
      <FlatList
        data={attempts}
        renderItem={({item}) => <Attempt attempt={item} />}
        ListEmptyComponent={
          <Label tone="soft">{t('practice.noAttempts')}</Label>
        }
        windowSize={5}
        tabIndex={0}
        style={styles.list}
      />
    </Sheet>
  );
}
