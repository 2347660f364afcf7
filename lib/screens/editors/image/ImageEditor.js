import ImagePlus from 'lucide-react-native/icons/image-plus';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {LIMITS, createItem, itemPicture} from '../../../document';
import {useImageUri} from '../../../services';
import {
  Button,
  Paper,
  PictureView,
  TextField,
  colors,
  space,
  useIsSideways,
  useLayoutSize,
  usePhotoPicker,
} from '../../../ui';

const styles = StyleSheet.create({
  fill: {flex: 1},
  sideways: {flexDirection: 'row'},
  stage: {
    position: 'absolute',
    inset: space.lg,
    alignItems: 'center',
    justifyContent: 'center',
  },
  form: {
    padding: space.md,
    gap: space.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  formBeside: {flex: 1, borderTopWidth: 0, borderLeftWidth: 1},
  caption: {height: 72, verticalAlign: 'top'},
});

function Preview({draft, width, documentId}) {
  const {t} = useTranslation();
  const [room, onLayout] = useLayoutSize();
  const uri = useImageUri(documentId, draft.localUri);
  const picture = useMemo(
    () => itemPicture(createItem('image', draft, {width})),
    [draft, width],
  );
  return (
    <Paper style={styles.fill}>
      <View style={styles.stage} onLayout={onLayout}>
        {room && (
          <PictureView
            picture={picture}
            scale={Math.min(
              1,
              room.width / picture.width,
              room.height / picture.height,
            )}
            imageUri={() => uri}
            label={t('drawing.image')}
          />
        )}
      </View>
    </Paper>
  );
}

export function ImageEditor({draft, target, session: {document}, onChange}) {
  const {t} = useTranslation();
  const isSideways = useIsSideways();
  const {pickPhoto, isPicking} = usePhotoPicker(document.id);
  const replace = async () => {
    const photo = await pickPhoto();
    if (photo) onChange(photo);
  };
  return (
    <View style={[styles.fill, isSideways && styles.sideways]}>
      <Preview
        draft={draft}
        width={target.item.width}
        documentId={document.id}
      />
      <View style={[styles.form, isSideways && styles.formBeside]}>
        <TextField
          label={t('drawing.caption')}
          placeholder={t('drawing.captionHint')}
          multiline
          maxLength={LIMITS.markdown}
          value={draft.caption}
          onChangeText={(caption) => onChange({caption})}
          inputStyle={styles.caption}
        />
        <Button
          icon={ImagePlus}
          label={t('drawing.replaceImage')}
          busy={isPicking}
          onPress={replace}
        />
      </View>
    </View>
  );
}
