import Plus from 'lucide-react-native/icons/plus';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MOST_SURFACES} from '../../plot';
import {Button, Label, Menu, space} from '../../ui';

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

const KINDS = ['implicit', 'parametric'];

export function SurfaceList({title, count, onAdd, children}) {
  const {t} = useTranslation();
  const addButton = useRef(null);
  const [anchor, setAnchor] = useState(null);
  const offerKinds = () =>
    addButton.current.measureInWindow((x, y) => setAnchor({x, y}));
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
          ref={addButton}
          aria-haspopup="menu"
          variant="link"
          icon={Plus}
          label={t('graph3d.add')}
          onPress={offerKinds}
          style={styles.add}
        />
      )}
      <Menu
        anchor={anchor}
        label={t('graph3d.add')}
        items={KINDS.map((kind) => ({
          label: t(`graph3d.addKind.${kind}`),
          onPress: () => onAdd(kind),
        }))}
        onClose={() => setAnchor(null)}
      />
    </View>
  );
}
