import ChartSpline from 'lucide-react-native/icons/chart-spline';
import Torus from 'lucide-react-native/icons/torus';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ListRow, Sheet, space} from '../../ui';

const CHOICES = [
  {
    kind: 'graph2d',
    icon: ChartSpline,
    title: 'graph.title2d',
    caption: 'graph.about2d',
  },
  {
    kind: 'graph3d',
    icon: Torus,
    title: 'graph.title3d',
    caption: 'graph.about3d',
  },
];

const styles = StyleSheet.create({
  choices: {gap: space.sm},
});

export function AddGraphSheet({visible, onChoose, onClose}) {
  const {t} = useTranslation();
  const chosen = useRef(null);

  function choose(kind) {
    chosen.current = kind;
    onClose();
  }

  const openChosen = () => {
    if (chosen.current) onChoose(chosen.current);
    chosen.current = null;
  };

  return (
    <Sheet
      visible={visible}
      title={t('graph.add')}
      onClose={onClose}
      onClosed={openChosen}>
      <View style={styles.choices}>
        {CHOICES.map(({kind, icon, title, caption}) => (
          <ListRow
            key={kind}
            raised
            icon={icon}
            title={t(title)}
            caption={t(caption)}
            onPress={() => choose(kind)}
          />
        ))}
      </View>
    </Sheet>
  );
}
