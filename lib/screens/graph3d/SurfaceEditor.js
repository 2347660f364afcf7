import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton, Segmented, space} from '../../ui';
import {LookFields} from './LookFields';
import {ShapeFields} from './ShapeFields';

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginHorizontal: -space.md,
  },
  pages: {flex: 1},
});

const PAGES = {shape: ShapeFields, look: LookFields};

export function SurfaceEditor({remark, onBack, onRemove, ...fieldProps}) {
  const {t} = useTranslation();
  const [page, setPage] = useState('shape');
  const Fields = PAGES[page];
  return (
    <>
      <View style={styles.bar}>
        <IconButton
          icon={ChevronLeft}
          label={t('graph3d.allSurfaces')}
          onPress={onBack}
        />
        <Segmented
          label={t('graph3d.settings')}
          options={Object.keys(PAGES).map((value) => ({
            value,
            label: t(`graph3d.${value}`),
          }))}
          value={page}
          onChange={setPage}
          style={styles.pages}
        />
        <IconButton
          icon={Trash}
          tone="red"
          label={t('graph3d.remove')}
          onPress={onRemove}
        />
      </View>
      {remark}
      <Fields {...fieldProps} />
    </>
  );
}
