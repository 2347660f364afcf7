import {memo, useCallback, useDeferredValue, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {inflate, overlaps, usedFiles} from '../../../document';
import {useImageUris} from '../../../services';
import {colors, radius, useStableCallback} from '../../../ui';
import {Handles} from './Handles';
import {ItemPictures} from './ItemPictures';
import {ItemTargets} from './ItemTargets';
import {CameraLayer, DraggedLayer} from './Layers';
import {LiveShape} from './LiveShape';
import {PageBreaks} from './PageBreaks';
import {SheetPaper} from './SheetPaper';
import {SnapGuide} from './SnapGuide';
import {useBoardInput} from './use-board-input';
import {useDragging} from './use-dragging';
import {useDrawnView} from './use-drawn-view';
import {usePenGesture} from './use-pen-gesture';
import {DRAWN_MARGIN, placedAt, seenBox, toBoard} from './views';

const styles = StyleSheet.create({
  // A browser would scroll a `hidden` box to whatever takes the focus.
  board: {flex: 1, overflow: Platform.select({web: 'clip', default: 'hidden'})},
  scenery: {flex: 1, pointerEvents: 'none'},
  underPen: {
    position: 'absolute',
    inset: 0,
    ...Platform.select({web: {cursor: 'crosshair'}}),
  },
  tint: {
    position: 'absolute',
    borderRadius: radius.control,
    backgroundColor: colors.blue,
    opacity: 0.12,
  },
});

// A browser follows a tap with a click, on whatever the tap has just opened.
const preventClick = (event) => event.cancelable && event.preventDefault();

/** New items are drawn after the tap that adds them. A shape can't wait: it replaces the pen's line. */
function withoutNew(items, earlier) {
  const known = new Set(earlier.map(({id}) => id));
  return items.filter(({id, kind}) => kind === 'shape' || known.has(id));
}

function Tints({items, zoom}) {
  return items.map((item) => (
    <View
      key={item.id}
      style={[styles.tint, placedAt(inflate(item, 3), zoom)]}
    />
  ));
}

/** The sheet and the items near the view, with the selection above them. */
export const Board = memo(
  ({
    documentId,
    items,
    pen,
    selection,
    viewport,
    isEditing,
    edit,
    onPress,
    onOpen,
    onMenu,
  }) => {
    const {t} = useTranslation();
    const {camera, size, extent, reveal} = viewport;
    const {selected, select, isGroup} = selection;
    const boardRef = useRef(null);

    const open = useStableCallback(onOpen);
    const openMenu = useStableCallback(
      (item, point = toBoard(camera.read(), item)) =>
        boardRef.current.measureInWindow((x, y) =>
          onMenu(item, {x: x + point.x, y: y + point.y}),
        ),
    );
    const focus = useStableCallback((item) => {
      select([item.id]);
      reveal(item);
    });

    const dragging = useDragging({items, edit, select});
    const {live, grab, resized} = dragging;
    const gesture = useBoardInput(boardRef, {
      camera,
      size,
      extent,
      items,
      selected,
      dragging,
      onPress,
      onMenu: openMenu,
    });

    const uris = useImageUris(documentId, usedFiles({items}));
    const imageUri = useCallback((name) => uris[name], [uris]);
    const penGesture = usePenGesture(camera, pen);

    const drawn = useDrawnView(camera, size, viewport.save);
    const {zoom} = drawn;
    const area = seenBox(drawn, size, DRAWN_MARGIN);
    const near = items.filter((item) => overlaps(item, area));
    const chosen = new Set(selected);
    const isMoving = grab?.mode === 'move';
    const earlier = useDeferredValue(items);
    const settled = (earlier === items ? near : withoutNew(near, earlier))
      .filter((item) => !(isMoving && chosen.has(item)))
      .map((item) => (item.id === resized?.id ? resized : item));

    return (
      <GestureDetector gesture={penGesture ?? gesture}>
        <View
          ref={boardRef}
          testID="board"
          role="group"
          aria-label={t('canvas.board')}
          collapsable={false}
          onTouchEnd={preventClick}
          style={styles.board}>
          <CameraLayer camera={camera} drawnZoom={zoom}>
            <View aria-hidden style={styles.scenery}>
              <SheetPaper extent={extent} zoom={zoom} area={area} />
              <PageBreaks items={items} zoom={zoom} area={area} />
              {isGroup && !isMoving && (
                <Tints
                  items={near.filter((item) => chosen.has(item))}
                  zoom={zoom}
                />
              )}
              <ItemPictures
                imageUri={imageUri}
                items={settled}
                zoom={zoom}
                area={area}
              />
              {pen && <LiveShape pen={pen} zoom={zoom} />}
              {isMoving && (
                <DraggedLayer live={live} from={grab.box} zoom={zoom}>
                  <ItemPictures
                    imageUri={imageUri}
                    items={selected.filter((item) => overlaps(item, grab.area))}
                    zoom={zoom}
                    area={grab.area}
                  />
                </DraggedLayer>
              )}
            </View>
            <ItemTargets
              currentId={selection.only?.id}
              isEditing={isEditing}
              items={earlier}
              zoom={zoom}
              area={area}
              onOpen={open}
              onMenu={openMenu}
              onFocus={focus}
            />
          </CameraLayer>
          {isMoving && <SnapGuide axis="x" camera={camera} live={live} />}
          {isMoving && <SnapGuide axis="y" camera={camera} live={live} />}
          {pen && <View style={styles.underPen} />}
          <Handles camera={camera} selection={selection} dragging={dragging} />
        </View>
      </GestureDetector>
    );
  },
);
Board.displayName = 'Board';
