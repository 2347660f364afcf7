import {useEffect, useMemo, useReducer} from 'react';
import {Rect, Svg} from 'react-native-svg';

import {usedFiles} from '../../document';
import {drawBoard} from '../../export';
import {useImageUris} from '../../services';
import {colors, Marks} from '../../ui';
import {finish} from '../../work';

/** The board laid out at the PNG's own size, for the phone to capture. */
export function BoardCapture({document, size, onReady}) {
  const {width, height, marks} = useMemo(
    () => finish(drawBoard(document)),
    [document],
  );
  const uris = useImageUris(document.id, usedFiles(document));
  const [loaded, countLoaded] = useReducer((count) => count + 1, 0);
  const isReady = loaded >= marks.filter(({type}) => type === 'image').length;

  useEffect(() => {
    if (isReady) onReady();
  }, [isReady, onReady]);

  return (
    <Svg
      width={size.width}
      height={size.height}
      viewBox={`0 0 ${width} ${height}`}>
      <Rect width={width} height={height} fill={colors.paper} />
      <Marks
        marks={marks}
        imageUri={(name) => uris[name]}
        onImageLoad={countLoaded}
      />
    </Svg>
  );
}
