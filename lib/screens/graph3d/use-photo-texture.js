import {useState} from 'react';
import {Svg} from 'react-native-svg';
import {writeSvg} from '../../export';
import {usePlatform, useStore} from '../../services';
import {turnedSize} from '../../typeset';
import {Marks, toastError, usePhotoPicker} from '../../ui';

const LONGEST_SIDE = 1024;

function pictureOf({localUri: name, widthPx, heightPx, orientation}) {
  const scale = Math.min(1, LONGEST_SIDE / Math.max(widthPx, heightPx));
  const [width, height] = [widthPx, heightPx].map((side) =>
    Math.max(1, Math.round(scale * side)),
  );
  const size = turnedSize({width, height}, orientation);
  return {
    ...size,
    marks: [{type: 'image', name, orientation, x: 0, y: 0, ...size}],
  };
}

/** Redraws a photo upright, opaque, and small enough for any GPU. */
async function asTexture(photo, documentId, store, platform) {
  const picture = pictureOf(photo);
  const {width, height, marks} = picture;
  const uri = await store.imageUri(documentId, photo.localUri);
  const bytes = await platform.capturePng({
    width,
    height,
    async svg() {
      const file = await store.readImage(documentId, photo.localUri);
      return writeSvg(picture, {images: new Map([[photo.localUri, file]])});
    },
    element: ({onReady, ...size}) => (
      <Svg {...size} viewBox={`0 0 ${width} ${height}`}>
        <Marks marks={marks} imageUri={() => uri} onImageLoad={onReady} />
      </Svg>
    ),
  });
  const localUri = await store.addImage(documentId, {bytes, mime: 'image/png'});
  return {localUri, widthPx: width, heightPx: height};
}

/** `pickTexture()` gives a surface's `photo`, or null if there is none to give. */
export function usePhotoTexture(documentId) {
  const store = useStore();
  const platform = usePlatform();
  const {pickPhoto} = usePhotoPicker(documentId);
  const [isPicking, setIsPicking] = useState(false);

  async function pickTexture() {
    setIsPicking(true);
    try {
      const photo = await pickPhoto();
      return photo && (await asTexture(photo, documentId, store, platform));
    } catch (error) {
      toastError(error);
      return null;
    } finally {
      setIsPicking(false);
    }
  }

  return {pickTexture, isPicking};
}
