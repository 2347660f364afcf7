import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, Formula, Label, Message, Sheet, colors, space} from '../../ui';

const styles = StyleSheet.create({
  step: {
    gap: space.xs,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
});

export function SolutionSheet({task, onNext, onClose}) {
  const {t} = useTranslation();
  return (
    <Sheet
      visible
      title={t('practice.solution')}
      onClose={onClose}
      footer={
        <Button
          variant="primary"
          label={t('practice.nextTask')}
          onPress={onNext}
        />
      }>
      <Formula latex={task.latex} size={20} />
      {task.steps.map(({rule, latex}, at) => (
        <View key={latex} style={styles.step}>
          <Label
            variant="caption"
            tone="soft">{`${at + 1}. ${t(rule.code)}`}</Label>
          <Formula
            latex={`=${latex}`}
            size={20}
            color={latex === task.target ? colors.blueText : colors.ink}
          />
        </View>
      ))}
      <Message message={task.validity} tone="soft" />
    </Sheet>
  );
}
