import {useCallback, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {paginate, pngSize} from '../../export';
import {
  useComputed,
  usePlatform,
  useSettings,
  useStore,
  useWork,
} from '../../services';
import {Sheet, space, toastError, useIsBroad} from '../../ui';
import {BoardPreview} from './BoardPreview';
import {ExportChoices} from './ExportChoices';
import {ExportFooter} from './ExportFooter';
import {FORMATS} from './formats';
import {PagesPreview} from './PagesPreview';
import {PreviewFrame} from './PreviewFrame';
import {SourcePreview} from './SourcePreview';
import {TooLargeNotice} from './TooLargeNotice';

const styles = StyleSheet.create({
  stacked: {flexShrink: 1, gap: space.md},
  sideBySide: {height: 440, flexShrink: 1, flexDirection: 'row', gap: space.lg},
  // With little room, the preview gives way before the choices do.
  previewAbove: {height: 232, minHeight: 96, flexShrink: 1000},
  half: {flex: 1, justifyContent: 'space-between', gap: space.md},
});

export function OpenExportSheet({
  document: whole,
  selectedItem,
  scope,
  hasScope,
  visible,
  onClose,
  onClosed,
}) {
  const {t} = useTranslation();
  const platform = usePlatform();
  const isBroad = useIsBroad();
  const store = useStore();
  const work = useWork();
  const written = useRef(null);
  const [choices, setChoices] = useState({
    format: 'pdf',
    scope,
    page: 'a4',
    scale: 2,
  });
  const choose = (changes) => setChoices({...choices, ...changes});

  const only = choices.scope === 'selection' ? selectedItem : null;
  const document = useMemo(
    () => (only ? {...whole, items: [only]} : whole),
    [whole, only],
  );
  const [{angleUnit}] = useSettings();
  const inputs = useMemo(
    () => ({
      angle: angleUnit,
      readImage: (name) => store.readImage(whole.id, name),
    }),
    [angleUnit, store, whole.id],
  );
  const {latest: pages} = useComputed(
    useCallback(
      () => paginate(document, {page: choices.page}),
      [document, choices.page],
    ),
  );

  const format = FORMATS[choices.format];
  const {name, mime} = format.file(document);
  const isPdf = choices.format === 'pdf';
  const png =
    choices.format === 'png' ? pngSize(document, choices.scale) : null;

  async function write() {
    const bytes = await work.run((control) =>
      format.write(document, {...choices, ...control, ...inputs}, platform),
    );
    if (!bytes) return;
    written.current = {name, mime, bytes};
    onClose();
  }

  // The system's share sheet can open only once ours has gone.
  const shareWritten = () => {
    if (written.current) platform.share(written.current).catch(toastError);
    onClosed();
  };

  function preview(frame) {
    if (isPdf)
      return (
        <PagesPreview documentId={document.id} pages={pages} frame={frame} />
      );
    if (format.source)
      return (
        <SourcePreview
          document={document}
          source={format.source}
          inputs={inputs}
        />
      );
    return png.fits ? (
      <BoardPreview document={document} frame={frame} />
    ) : (
      <TooLargeNotice
        document={document}
        scale={choices.scale}
        onChange={choose}
      />
    );
  }

  return (
    <Sheet
      visible={visible}
      title={t('exporting.title')}
      scroll={false}
      broad={isBroad}
      onClose={onClose}
      onClosed={shareWritten}>
      <View style={isBroad ? styles.sideBySide : styles.stacked}>
        <PreviewFrame style={isBroad ? styles.half : styles.previewAbove}>
          {preview}
        </PreviewFrame>
        <View style={isBroad ? styles.half : styles.stacked}>
          <ExportChoices
            choices={choices}
            hasScope={hasScope}
            selectedItem={selectedItem}
            onChange={choose}
          />
          <ExportFooter
            name={name}
            measure={
              isPdf
                ? pages && t('exporting.pages', {count: pages.length})
                : png && t('exporting.pixels', png)
            }
            disabled={png?.fits === false}
            work={work}
            onExport={() => write().catch(toastError)}
          />
        </View>
      </View>
    </Sheet>
  );
}
