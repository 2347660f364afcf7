import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';

import {usedFiles} from '../../document';
import {pagePicture} from '../../export';
import {useImageUris} from '../../services';
import {PictureView, space} from '../../ui';
import {PreviewSpinner, previewPaper} from './PreviewFrame';

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
  },
  page: {...previewPaper, marginHorizontal: space.sm},
});

const Page = memo(({documentId, page, height}) => {
  const {t} = useTranslation();
  const uris = useImageUris(
    documentId,
    usedFiles({items: page.pieces.map(({item}) => item)}),
  );
  return (
    <View style={styles.page}>
      <PictureView
        picture={pagePicture(page)}
        scale={height / page.height}
        imageUri={(name) => uris[name]}
        label={t('exporting.pageOf', {number: page.number, total: page.count})}
      />
    </View>
  );
});

export function PagesPreview({documentId, pages, frame}) {
  if (!pages) return <PreviewSpinner />;
  const height = frame.height - 2 * space.lg;
  return (
    <FlatList
      horizontal
      tabIndex={0}
      data={pages}
      keyExtractor={({number}) => String(number)}
      renderItem={({item}) => (
        <Page documentId={documentId} page={item} height={height} />
      )}
      contentContainerStyle={styles.row}
      initialNumToRender={2}
      maxToRenderPerBatch={1}
      windowSize={2}
    />
  );
}
