import {snapBox} from '../../../document';

// Each gives the box that a grab has become after being pulled by `shift`,
// in canvas units. They run on the UI thread.

const SNAP_PIXELS = 5;
const SMALLEST_SIDE = 8;

function move({box, neighbours}, shift, zoom) {
  'worklet';

  const free = {...box, x: box.x + shift.x, y: box.y + shift.y};
  const snap = snapBox(free, neighbours, SNAP_PIXELS / zoom);
  return {
    box: {...free, x: free.x + snap.x.shift, y: free.y + snap.y.shift},
    guides: {x: snap.x.line, y: snap.y.line},
  };
}

function resize({box, corner, sizing}, shift) {
  'worklet';

  let width = box.width + (corner.x ? shift.x : -shift.x);
  let height = box.height + (corner.y ? shift.y : -shift.y);
  if (sizing === 'wrap') height = box.height;
  if (sizing === 'scale') {
    // The corner follows the finger along the box's diagonal.
    const scale =
      (width * box.width + height * box.height) /
      (box.width ** 2 + box.height ** 2);
    width = scale * box.width;
    height = scale * box.height;
  }
  width = Math.max(width, SMALLEST_SIDE);
  height = Math.max(height, SMALLEST_SIDE);
  return {
    box: {
      x: corner.x ? box.x : box.x + box.width - width,
      y: corner.y ? box.y : box.y + box.height - height,
      width,
      height,
    },
  };
}

function marquee({box}, shift) {
  'worklet';

  return {
    box: {
      x: box.x + Math.min(shift.x, 0),
      y: box.y + Math.min(shift.y, 0),
      width: Math.abs(shift.x),
      height: Math.abs(shift.y),
    },
  };
}

function end({box}, shift) {
  'worklet';

  return {box: {...box, x: box.x + shift.x, y: box.y + shift.y}};
}

export const DRAGS = {move, resize, end, marquee};
