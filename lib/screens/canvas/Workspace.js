import {useIsFocused, useNavigation} from '@react-navigation/native';
import {startTransition, useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View, useWindowDimensions} from 'react-native';
import {findItem} from '../../document';
import {
  FloatingProgress,
  Screen,
  colors,
  useGoBack,
  useIsWide,
  useLayoutSize,
} from '../../ui';
import {ItemEditor} from '../editors';
import {ExportSheet} from '../export';
import {AddGraphSheet} from '../graph';
import {openImport, useImportOnPasteOrDrop} from '../import';
import {Board, useViewport} from './board';
import {CanvasHeader} from './CanvasHeader';
import {Controls} from './Controls';
import {DrawControls, DrawHeader, useDrawing} from './drawing';
import {EmptySheet} from './EmptySheet';
import {ItemMenu} from './ItemMenu';
import {selectionCommands} from './selection-commands';
import {useEditing} from './use-editing';
import {useImages} from './use-images';
import {useSelection} from './use-selection';
import {useShortcuts} from './use-shortcuts';
import {useUpdates} from './use-updates';

const styles = StyleSheet.create({
  row: {flex: 1, flexDirection: 'row'},
  fill: {flex: 1},
  // In a browser this also takes what is covered out of Tab's way.
  covered: Platform.select({web: {visibility: 'hidden'}, default: {}}),
  beside: {width: 390, borderLeftWidth: 1, borderColor: colors.hairline},
  over: {position: 'absolute', width: '100%', height: '100%'},
});

/** An open document: its board, the controls over it, and the editor of one item. */
export function Workspace({session, firstItemId}) {
  const {t} = useTranslation();
  const {document, edit} = session;
  const {id: documentId, items} = document;
  const navigation = useNavigation();
  const goBack = useGoBack();
  const isWide = useIsWide();
  const [menuAnchor, setMenuAnchor] = useState(null);
  const [exportScope, setExportScope] = useState(null);
  const [isChoosingGraph, setIsChoosingGraph] = useState(false);
  const chooseGraph = () => setIsChoosingGraph(true);
  const openExport = (scope) => startTransition(() => setExportScope(scope));
  const closeExport = () => setExportScope(null);
  const isUpdating = useUpdates(session);

  // The window's size serves until the board is measured, so the first frame is drawn.
  const windowSize = useWindowDimensions();
  const [boardSize, onLayout] = useLayoutSize();
  const {width, height} = boardSize?.width ? boardSize : windowSize;
  const size = useMemo(() => ({width, height}), [width, height]);

  const viewport = useViewport({
    items,
    size,
    firstItem: findItem(document, firstItemId),
    saved: session.viewport,
    save: session.saveViewport,
  });
  const selection = useSelection(items, firstItemId);
  const {select, include} = selection;
  const drawing = useDrawing(session, selection);
  const images = useImages({session, select, viewport});
  const openers = useMemo(
    () => ({shape: drawing.open, figure: images.fill}),
    [drawing.open, images.fill],
  );
  const editing = useEditing({edit, select, viewport, openers});
  const commands = selectionCommands(session, selection);
  const canvas = {
    session,
    selection,
    viewport,
    editing,
    commands,
    drawing,
    images,
    chooseGraph,
  };

  const {target, editorRef} = editing;
  const selectOnly = useCallback((item) => select([item.id]), [select]);
  const open = drawing.mode ? selectOnly : editing.open;
  const isCovered = Boolean(target) && !isWide;
  const isInFront = useIsFocused() && !exportScope && !menuAnchor;
  useShortcuts(canvas, isInFront && !isCovered);
  useImportOnPasteOrDrop({documentId, enabled: isInFront && !isCovered});

  const onPress = useCallback(
    (item, {point, isExtending}) => {
      const isAdding = isExtending || selection.isPicking;
      if (item && isAdding) selection.toggle(item.id);
      else if (item) open(item, point);
      else if (!isAdding) selection.select([]);
    },
    [open, selection],
  );
  const onMenu = useCallback(
    (item, anchor) => {
      include(item.id);
      setMenuAnchor(anchor);
    },
    [include],
  );
  const onImport = () => openImport(navigation, {documentId});

  const editor = target && (
    <ItemEditor
      key={target.id}
      ref={editorRef}
      target={target}
      session={session}
      onSave={editing.save}
      onClose={editing.close}
      style={isWide ? styles.beside : styles.over}
    />
  );
  const header = drawing.mode ? (
    <DrawHeader canvas={canvas} />
  ) : (
    <CanvasHeader
      canvas={canvas}
      onBack={goBack}
      onImport={onImport}
      onExport={() => openExport('document')}
    />
  );

  return (
    <Screen header={isWide ? header : <View />}>
      <View style={styles.row}>
        <View
          aria-hidden={isCovered}
          style={[styles.fill, isCovered && styles.covered]}>
          {!isWide && header}
          <View style={styles.fill} onLayout={onLayout}>
            <Board
              documentId={documentId}
              items={drawing.shownItems}
              pen={drawing.pen}
              selection={selection}
              viewport={viewport}
              isEditing={Boolean(target)}
              edit={edit}
              onPress={onPress}
              onOpen={open}
              onMenu={onMenu}
            />
            {items.length === 0 && !target && !drawing.mode && (
              <EmptySheet onImport={onImport} />
            )}
            {drawing.mode ? (
              <DrawControls canvas={canvas} />
            ) : (
              <Controls canvas={canvas} />
            )}
            {images.isPicking && (
              <FloatingProgress
                label={t('drawing.addingImage')}
                onCancel={images.cancel}
              />
            )}
            {isUpdating && (
              <FloatingProgress
                label={t('evaluating.updating')}
                onCancel={exportScope && closeExport}
              />
            )}
          </View>
        </View>
        {editor}
      </View>
      <ItemMenu
        canvas={canvas}
        anchor={menuAnchor}
        onExport={() => openExport('selection')}
        onClose={() => setMenuAnchor(null)}
      />
      <AddGraphSheet
        visible={isChoosingGraph}
        onChoose={editing.add}
        onClose={() => setIsChoosingGraph(false)}
      />
      <ExportSheet
        document={document}
        selectedItem={selection.only}
        scope={exportScope}
        visible={Boolean(exportScope) && !isUpdating}
        onClose={closeExport}
      />
    </Screen>
  );
}
