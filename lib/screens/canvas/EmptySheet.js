import FileInput from 'lucide-react-native/icons/file-input';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, Formula, Label, space, useIsSideways} from '../../ui';

const styles = StyleSheet.create({
  // The board under it still pans and zooms.
  cover: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    padding: space.xl,
    paddingBottom: 80,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    pointerEvents: 'box-none',
  },
  words: {maxWidth: 320, gap: space.sm, pointerEvents: 'none'},
  art: {marginBottom: space.md},
  centred: {textAlign: 'center'},
});

export function EmptySheet({onImport}) {
  const {t} = useTranslation();
  const hasArt = !useIsSideways();
  return (
    <View style={styles.cover}>
      <View style={styles.words}>
        {hasArt && (
          <View aria-hidden style={styles.art}>
            <Formula latex={'x=\\frac{}{}'} size={28} align="center" />
          </View>
        )}
        <Label variant="heading" style={styles.centred}>
          {t('canvas.emptyTitle')}
        </Label>
        <Label tone="soft" style={styles.centred}>
          {t('canvas.emptyText')}
        </Label>
      </View>
      <Button
        icon={FileInput}
        label={t('canvas.importLatex')}
        onPress={onImport}
      />
    </View>
  );
}
