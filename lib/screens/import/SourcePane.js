import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Button, LatexField, Notice, space} from '../../ui';

// A text field lays out all of its text on every key, and stalls past this.
const LONGEST_EDITABLE = 100000;
const EXCERPT_LENGTH = 5000;

const styles = StyleSheet.create({
  pane: {flex: 1},
  content: {
    flex: 1,
    minHeight: 168,
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  buttons: {flexDirection: 'row', gap: space.sm},
  button: {flexGrow: 1, flexShrink: 1, paddingHorizontal: space.xs},
  field: {flex: 1},
});

export function SourcePane({source}) {
  const {t} = useTranslation();
  const isEditable = source.text.length <= LONGEST_EDITABLE;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.pane}
      contentContainerStyle={styles.content}>
      <View style={styles.buttons}>
        <Button
          icon={ClipboardPaste}
          label={t('importScreen.paste')}
          onPress={source.paste}
          style={styles.button}
        />
        <Button
          icon={FolderOpen}
          label={t('importScreen.pickFile')}
          onPress={source.pickFile}
          style={styles.button}
        />
      </View>
      {!isEditable && (
        <Notice
          text={t('importScreen.longSource')}
          action={{
            label: t('importScreen.clear'),
            onPress: () => source.type(''),
          }}
        />
      )}
      <LatexField
        hideLabel
        label={t('importScreen.sourceField')}
        placeholder={t('importScreen.sourceHint')}
        value={
          isEditable ? source.text : `${source.text.slice(0, EXCERPT_LENGTH)}…`
        }
        readOnly={!isEditable}
        onChangeText={source.type}
        style={styles.field}
      />
    </ScrollView>
  );
}
