import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {usePlatform} from '../../services';
import {Button, Label, Progress, space} from '../../ui';

const styles = StyleSheet.create({
  footer: {gap: space.sm},
  facts: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  name: {flex: 1},
});

export function ExportFooter({name, measure, disabled, work, onExport}) {
  const {t} = useTranslation();
  const {sharesByDownload} = usePlatform();
  return (
    <View style={styles.footer}>
      {work.busy && (
        <Progress
          label={t('exporting.working')}
          value={work.progress}
          onCancel={work.cancel}
        />
      )}
      <View style={styles.facts}>
        <Label variant="mono" tone="soft" numberOfLines={1} style={styles.name}>
          {name}
        </Label>
        <Label variant="caption" tone="soft">
          {measure}
        </Label>
      </View>
      <Button
        variant="primary"
        icon={sharesByDownload ? Download : Share}
        label={t(sharesByDownload ? 'exporting.download' : 'exporting.share')}
        disabled={disabled}
        busy={work.busy}
        onPress={onExport}
      />
    </View>
  );
}
