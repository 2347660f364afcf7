import ImageIcon from 'lucide-react-native/icons/image';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {PixelRatio, StyleSheet, View} from 'react-native';
import {encloses, itemPicture} from '../../../document';
import {ErrorBoundary, PictureView} from '../../../ui';
import {MissingPicture} from './MissingPicture';
import {tilesOf} from './tiles';

const styles = StyleSheet.create({
  placed: {position: 'absolute'},
});

const Tile = memo(({picture, imageUri, zoom, left, top, width, height}) => (
  <PictureView
    picture={picture}
    imageUri={imageUri}
    scale={zoom}
    clip={{
      x: left / zoom,
      y: top / zoom,
      width: width / zoom,
      height: height / zoom,
    }}
    style={[styles.placed, {left, top}]}
  />
));
Tile.displayName = 'Tile';

function Placeholder({item, size, zoom}) {
  const {t} = useTranslation();
  const hint = item.kind === 'figure' ? t('drawing.fillFigure') : null;
  return (
    <MissingPicture
      icon={ImageIcon}
      text={item.payload.name}
      hint={hint}
      size={size}
      zoom={zoom}
    />
  );
}

function Tiles({item, imageUri, zoom, area}) {
  const picture = itemPicture(item);
  return (
    <>
      {picture.placeholder && (
        <Placeholder item={item} size={picture.placeholder} zoom={zoom} />
      )}
      {tilesOf(item, zoom, area).map(({left, top, width, height}) => (
        <Tile
          key={`${left} ${top}`}
          picture={picture}
          zoom={zoom}
          imageUri={imageUri}
          left={left}
          top={top}
          width={width}
          height={height}
        />
      ))}
    </>
  );
}

function Undrawable({item, zoom}) {
  const {t} = useTranslation();
  return (
    <MissingPicture
      icon={TriangleAlert}
      text={t('canvas.undrawable')}
      size={item}
      zoom={zoom}
    />
  );
}

/** The part of an item that lies in `area`. One that fails leaves the rest drawn. */
const ItemPicture = memo(({item, imageUri, zoom, area}) => {
  const left = PixelRatio.roundToNearestPixel(item.x * zoom);
  const top = PixelRatio.roundToNearestPixel(item.y * zoom);
  return (
    <View style={[styles.placed, {left, top}]}>
      <ErrorBoundary
        resetKey={item.payload}
        fallback={<Undrawable item={item} zoom={zoom} />}>
        <Tiles item={item} imageUri={imageUri} zoom={zoom} area={area} />
      </ErrorBoundary>
    </View>
  );
});
ItemPicture.displayName = 'ItemPicture';

export function ItemPictures({items, imageUri, zoom, area}) {
  // An item that is wholly drawn needn't render again when the area moves.
  return items.map((item) => (
    <ItemPicture
      key={item.id}
      item={item}
      imageUri={imageUri}
      zoom={zoom}
      area={encloses(area, item) ? item : area}
    />
  ));
}
