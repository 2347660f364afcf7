// A finger can't draw a level line or a true circle, so one that nearly is, is made so.

const SNAP_PIXELS = 4;
// A short drag would otherwise always be within reach of a snap.
const SNAP_SHARE = 0.08;

function measure(from, to, zoom) {
  const across = to.x - from.x;
  const down = to.y - from.y;
  const reach = Math.min(
    SNAP_PIXELS / zoom,
    SNAP_SHARE * Math.hypot(across, down),
  );
  return {across, down, reach};
}

/** Where a line ends that is pulled `from` one point `to` another. */
export function aimLine(from, to, zoom) {
  const {across, down, reach} = measure(from, to, zoom);
  return {
    x: Math.abs(across) < reach ? from.x : to.x,
    y: Math.abs(down) < reach ? from.y : to.y,
  };
}

/** The far corner of a box that is pulled `from` one point `to` another. */
export function aimBox(from, to, zoom) {
  const {across, down, reach} = measure(from, to, zoom);
  const isSquare = Math.abs(Math.abs(across) - Math.abs(down)) < reach;
  return isSquare
    ? {x: to.x, y: from.y + Math.sign(down) * Math.abs(across)}
    : to;
}
