import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {
  Header,
  Notice,
  Progress,
  Screen,
  Segmented,
  errorText,
  space,
  useGoBack,
} from '../../ui';
import {isCancelled} from '../../work';
import {ImportBar} from './ImportBar';
import {PreviewPane} from './PreviewPane';
import {SourcePane} from './SourcePane';
import {usePreview} from './use-preview';
import {useSource} from './use-source';

// Low enough for a phone on its side, which has no height to spare for a switch.
const SIDE_BY_SIDE_FROM = 640;

const styles = StyleSheet.create({
  above: {marginHorizontal: space.lg, marginTop: space.md},
  sideBySide: {flex: 1, flexDirection: 'row'},
  stacked: {flex: 1},
});

function ReadingState({
  preview: {isReading, progress, problem, cancel, readAgain},
}) {
  const {t} = useTranslation();
  if (isReading) {
    return (
      <Progress
        label={t('importScreen.reading')}
        value={progress}
        onCancel={cancel}
        style={styles.above}
      />
    );
  }
  if (isCancelled(problem)) {
    return (
      <Notice
        text={t('importScreen.cancelled')}
        action={{label: t('importScreen.readAgain'), onPress: readAgain}}
        style={styles.above}
      />
    );
  }
  return (
    problem && (
      <Notice tone="error" text={errorText(t, problem)} style={styles.above} />
    )
  );
}

export function Import({navigation, route}) {
  const documentId = route.params?.documentId;
  const {t} = useTranslation();
  const goBack = useGoBack();
  const returnToCanvas = () => navigation.popTo('Canvas', {documentId});
  const isSideBySide = useWindowDimensions().width >= SIDE_BY_SIDE_FROM;
  const [pane, setPane] = useState('source');
  const showPreview = () => setPane('preview');
  const source = useSource({onArrival: showPreview});
  const preview = usePreview(source);

  return (
    <Screen
      header={
        <Header
          title={t('importScreen.title')}
          onBack={documentId ? returnToCanvas : goBack}
        />
      }
      footer={
        <ImportBar documentId={documentId} source={source} preview={preview} />
      }>
      {!isSideBySide && (
        <Segmented
          label={t('importScreen.view')}
          options={[
            {value: 'source', label: t('importScreen.source')},
            {value: 'preview', label: t('importScreen.preview')},
          ]}
          value={pane}
          onChange={setPane}
          style={styles.above}
        />
      )}
      {source.problem && (
        <Notice
          tone="error"
          text={errorText(t, source.problem)}
          onDismiss={source.dismissProblem}
          style={styles.above}
        />
      )}
      <ReadingState preview={preview} />
      <View style={isSideBySide ? styles.sideBySide : styles.stacked}>
        {(isSideBySide || pane === 'source') && <SourcePane source={source} />}
        <PreviewPane
          preview={preview}
          isOpen={isSideBySide || pane === 'preview'}
          onOpen={showPreview}
        />
      </View>
    </Screen>
  );
}
