import {useEffect, useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {usedFiles} from '../../document';
import {drawBoard} from '../../export';
import {useImageUris, useWork} from '../../services';
import {PictureView, space, toastError} from '../../ui';
import {PreviewSpinner, previewPaper} from './PreviewFrame';

const styles = StyleSheet.create({
  centred: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
  },
});

// A long board scrolls, rather than shrink to a thread.
const MOST_SCREENFULS = 6;

export function BoardPreview({document, frame}) {
  const {run} = useWork();
  const [picture, setPicture] = useState();
  const uris = useImageUris(document.id, usedFiles(document));

  useEffect(() => {
    run(drawBoard(document)).then(
      (drawn) => drawn && setPicture(drawn),
      toastError,
    );
  }, [run, document]);

  if (!picture) return <PreviewSpinner />;
  return (
    <ScrollView
      tabIndex={0}
      nestedScrollEnabled
      contentContainerStyle={styles.centred}>
      <PictureView
        picture={picture}
        scale={Math.min(
          1,
          (frame.width - 2 * space.lg) / picture.width,
          (MOST_SCREENFULS * frame.height) / picture.height,
        )}
        imageUri={(name) => uris[name]}
        label={document.title}
        style={previewPaper}
      />
    </ScrollView>
  );
}
