import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';

import {usedFiles} from '../../document';
import {pagePicture} from '../../export';
import {useImageUris} from '../../services';
import {PictureView, space} from '../../ui';
import {PREVIEW_HEIGHT, PreviewFrame, previewPaper} from './PreviewFrame';

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
  },
  page: {...previewPaper, marginHorizontal: space.sm},
});

const Page = memo(({documentId, page}) => {
  const {t} = useTranslation();
  const uris = useImageUris(
    documentId,
    usedFiles({items: page.pieces.map(({item}) => item)}),
  );
  return (
    <View style={styles.page}>
      <PictureView
        picture={pagePicture(page)}
        scale={PREVIEW_HEIGHT / page.height}
        imageUri={(name) => uris[name]}
        label={t('exporting.pageOf', {number: page.number, total: page.count})}
      />
    </View>
  );
});

export function PagesPreview({documentId, pages}) {
  return (
    <PreviewFrame>
      {pages && (
        <FlatList
          horizontal
          tabIndex={0}
          data={pages}
          keyExtractor={({number}) => String(number)}
          renderItem={({item}) => <Page documentId={documentId} page={item} />}
          contentContainerStyle={styles.row}
          initialNumToRender={2}
          maxToRenderPerBatch={1}
          windowSize={2}
        />
      )}
    </PreviewFrame>
  );
}
