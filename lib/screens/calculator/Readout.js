import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton, KEYS, Label, Progress, colors, space} from '../../ui';
import {Result} from './Result';

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.lg,
    paddingBottom: space.xs,
  },
  outcome: {flex: 1, flexDirection: 'row', justifyContent: 'flex-end'},
  problem: {flexShrink: 1, textAlign: 'right'},
  progress: {flex: 1},
});

/** The line under the field: the keys that move its caret, and its result. */
export function Readout({editor, outcome, work}) {
  const {t} = useTranslation();
  const {calculation, problem} = (!work.slow && outcome) || {};
  return (
    <View style={styles.line}>
      {[KEYS.left, KEYS.right].map(({name, icon, command}) => (
        <IconButton
          key={name}
          icon={icon}
          label={t(name)}
          tone="soft"
          onPress={() => editor.run(...command)}
        />
      ))}
      <View
        role="status"
        aria-live="polite"
        aria-label={t('calculator.result')}
        style={styles.outcome}>
        {calculation && (
          <Result
            latex={calculation.result}
            size={30}
            color={colors.blueText}
          />
        )}
        {problem && (
          <Label tone="red" style={styles.problem}>
            {t(problem.code, problem.values)}
          </Label>
        )}
        {work.busy && (
          <Progress
            label={t('calculator.working')}
            value={work.progress}
            onCancel={work.cancel}
            style={styles.progress}
          />
        )}
      </View>
    </View>
  );
}
