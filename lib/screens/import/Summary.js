import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip, Label, TARGET, space} from '../../ui';
import {isImported, isRepaired, isToCheck} from './preview';

const styles = StyleSheet.create({
  summary: {
    minHeight: TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.sm,
    paddingHorizontal: space.lg,
  },
  counts: {flexGrow: 1, maxWidth: '100%', paddingVertical: space.sm},
  flags: {flexDirection: 'row', gap: space.sm},
});

const KINDS = {
  formula: 'importScreen.formulas',
  text: 'importScreen.texts',
  figure: 'importScreen.figures',
};

const FLAGS = [
  {
    code: 'importScreen.repaired',
    icon: Wrench,
    tone: 'lime',
    holdsFor: isRepaired,
  },
  {
    code: 'importScreen.toCheck',
    icon: TriangleAlert,
    tone: 'red',
    holdsFor: isToCheck,
  },
];

/** What will be imported. A tap on a count goes to the next block that it counts. */
export function Summary({rows, onVisit}) {
  const {t} = useTranslation();
  const imported = rows.filter(isImported);
  const counts = Object.entries(KINDS).flatMap(([kind, code]) => {
    const count = imported.filter(({block}) => block.kind === kind).length;
    return count > 0 ? t(code, {count}) : [];
  });
  return (
    <View style={styles.summary}>
      <Label
        aria-live="polite"
        variant="caption"
        tone="soft"
        style={styles.counts}>
        {counts.join(', ') || t('importScreen.allLeftOut')}
      </Label>
      <View style={styles.flags}>
        {FLAGS.map(({code, icon, tone, holdsFor}) => {
          const count = rows.filter(holdsFor).length;
          return (
            count > 0 && (
              <Chip
                key={code}
                icon={icon}
                tone={tone}
                label={t(code, {count})}
                onPress={() => onVisit(holdsFor)}
              />
            )
          );
        })}
      </View>
    </View>
  );
}
