import ListChecks from 'lucide-react-native/icons/list-checks';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card, IconButton, Label, space} from '../../ui';
import {AttemptsSheet} from './AttemptsSheet';

const FIGURES = ['streak', 'best', 'score'];

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: space.sm},
  figure: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '22%',
    paddingVertical: space.sm,
    paddingLeft: space.md,
  },
  compact: {
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    boxShadow: 'none',
  },
  number: {fontSize: 18, lineHeight: 22},
  attempts: {justifyContent: 'center'},
});

export function Figures({stats, attempts, isCompact, style}) {
  const {t} = useTranslation();
  const [showsAttempts, setShowsAttempts] = useState(false);
  return (
    <View style={[styles.row, style]}>
      {FIGURES.map((figure) => {
        const name = t(`practice.figures.${figure}`);
        return (
          <Card
            key={figure}
            accessible
            role="group"
            aria-label={`${name} ${stats[figure]}`}
            style={isCompact ? styles.compact : styles.figure}>
            <Label variant="small" tone="soft" numberOfLines={1}>
              {name}
            </Label>
            <Label variant="mono" numberOfLines={1} style={styles.number}>
              {stats[figure]}
            </Label>
          </Card>
        );
      })}
      <Card style={[styles.attempts, isCompact && styles.compact]}>
        <IconButton
          icon={ListChecks}
          tone="blue"
          label={t('practice.attempts')}
          onPress={() => setShowsAttempts(true)}
        />
      </Card>
      {showsAttempts && (
        <AttemptsSheet
          attempts={attempts}
          onClose={() => setShowsAttempts(false)}
        />
      )}
    </View>
  );
}
