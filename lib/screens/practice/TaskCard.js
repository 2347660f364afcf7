import SkipForward from 'lucide-react-native/icons/skip-forward';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Formula,
  IconButton,
  Label,
  Paper,
  TARGET,
  radius,
  shadows,
  space,
} from '../../ui';

const styles = StyleSheet.create({
  paper: {
    flexGrow: 1,
    maxHeight: 220,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.control,
    boxShadow: shadows.card,
  },
  compact: {paddingVertical: space.xs, paddingRight: TARGET},
  caption: {marginRight: space.xl},
  task: {flexGrow: 1, justifyContent: 'center'},
  skip: {position: 'absolute', top: 0, right: 0},
});

export function TaskCard({task, status, isCompact, onSkip}) {
  const {t} = useTranslation();
  return (
    <Paper style={[styles.paper, isCompact && styles.compact]}>
      {!isCompact && (
        <Label variant="caption" tone="soft" style={styles.caption}>
          {t(`practice.statuses.${status}`, {points: task.points})}
        </Label>
      )}
      <View
        role="group"
        aria-label={t('practice.task')}
        aria-live="polite"
        style={styles.task}>
        <Formula
          latex={task.latex}
          size={isCompact ? 20 : 28}
          align="center"
          minScale={0.5}
        />
      </View>
      {onSkip && (
        <IconButton
          icon={SkipForward}
          tone="blue"
          label={t('practice.skip')}
          onPress={onSkip}
          style={styles.skip}
        />
      )}
    </Paper>
  );
}
