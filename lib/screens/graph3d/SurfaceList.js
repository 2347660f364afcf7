import Cone from 'lucide-react-native/icons/cone';
import Plus from 'lucide-react-native/icons/plus';
import Torus from 'lucide-react-native/icons/torus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MOST_SURFACES} from '../../plot';
import {Button, Label, ListRow, Sheet, space} from '../../ui';

const styles = StyleSheet.create({
  list: {gap: space.sm},
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  count: {fontSize: 12},
  add: {alignSelf: 'flex-start'},
});

const ICONS = {implicit: Cone, parametric: Torus};

export function SurfaceList({title, count, onAdd, children}) {
  const {t} = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <View style={styles.list}>
      <View style={styles.heading}>
        <Label role="heading" aria-level={2} variant="strong">
          {title || t('graph3d.surfaces')}
        </Label>
        <Label variant="mono" tone="soft" style={styles.count}>
          {t('graph3d.count', {used: count, most: MOST_SURFACES})}
        </Label>
      </View>
      {children}
      {count < MOST_SURFACES && (
        <Button
          variant="link"
          icon={Plus}
          label={t('graph3d.add')}
          onPress={() => setIsAdding(true)}
          style={styles.add}
        />
      )}
      {isAdding && (
        <Sheet
          visible
          title={t('graph3d.add')}
          onClose={() => setIsAdding(false)}>
          <View style={styles.list}>
            {Object.entries(ICONS).map(([kind, icon]) => (
              <ListRow
                key={kind}
                raised
                icon={icon}
                title={t(`graph3d.kind.${kind}`)}
                caption={t(`graph3d.about.${kind}`)}
                onPress={() => onAdd(kind)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </View>
  );
}
