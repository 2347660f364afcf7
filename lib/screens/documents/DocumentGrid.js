import {FlatList, StyleSheet, View, useWindowDimensions} from 'react-native';
import {TARGET, space, useLayoutSize} from '../../ui';
import {DocumentCard} from './DocumentCard';

const GAP = space.lg;
const WIDEST_CARD = 232;
const THUMBNAIL_SHAPE = 0.87;
const CAPTION_HEIGHT = 52;

const styles = StyleSheet.create({
  fill: {flex: 1},
  // The last row scrolls clear of the floating buttons.
  content: {padding: GAP, paddingBottom: TARGET + GAP},
  row: {gap: GAP, marginBottom: GAP},
});

export function DocumentGrid({documents, actions}) {
  const [size, onLayout] = useLayoutSize();
  const window = useWindowDimensions();
  const room = (size ?? window).width - GAP;
  const columns = Math.max(2, Math.ceil(room / (WIDEST_CARD + GAP)));
  const width = Math.floor(room / columns - GAP);
  const thumbnailHeight = Math.round(width * THUMBNAIL_SHAPE);
  const height =
    thumbnailHeight +
    Math.round(CAPTION_HEIGHT * Math.max(1, window.fontScale));
  const rowHeight = height + GAP;

  return (
    <View onLayout={onLayout} style={styles.fill}>
      <FlatList
        key={columns}
        data={documents}
        numColumns={columns}
        initialNumToRender={Math.ceil(window.height / rowHeight)}
        maxToRenderPerBatch={1}
        windowSize={3}
        getItemLayout={(_, index) => ({
          index,
          length: rowHeight,
          offset: GAP + index * rowHeight,
        })}
        renderItem={({item}) => (
          <DocumentCard
            document={item}
            actions={actions}
            width={width}
            height={height}
            thumbnailHeight={thumbnailHeight}
          />
        )}
        columnWrapperStyle={styles.row}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}
