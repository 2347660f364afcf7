import {boundsOf, endsOf} from '../../../document';
import {EndHandle} from './EndHandle';
import {SelectionFrame} from './SelectionFrame';

const END_NAMES = ['start', 'end'];

/** What marks the selection: the two ends of a line, or else a frame. */
export function Handles({camera, selection, dragging: {live, grab, resized}}) {
  const {selected, only, isGroup} = selection;
  const box = boundsOf(selected) ?? grab?.box;
  if (!box) return null;

  const hasHandles = !isGroup && grab?.mode !== 'marquee';
  const ends = hasHandles && only && endsOf(resized ?? only);
  if (!ends)
    return (
      <SelectionFrame
        camera={camera}
        live={live}
        box={box}
        hasHandles={hasHandles}
      />
    );
  return END_NAMES.map((name, index) => (
    <EndHandle
      key={name}
      testID={`handle-${name}`}
      camera={camera}
      live={live}
      point={ends[index]}
      from={box}
    />
  ));
}
