// Keeps a sharp corner from shooting out.
const LEAST_MITRE = 0.5;

/** The unit vector from a point to the nearest different one, going round by `step`. */
function heading(contour, at, step) {
  for (let turn = 1; turn < contour.length; turn++) {
    const other = contour.at((at + turn * step) % contour.length);
    const x = other.x - contour[at].x;
    const y = other.y - contour[at].y;
    const length = Math.hypot(x, y);
    if (length > 0) {
      return {x: x / length, y: y / length};
    }
  }
  return {x: 0, y: 0};
}

/** Moves a TrueType contour outward: its ink lies to the right of its direction. */
const embolden = (contour, weight) =>
  contour.map((point, at) => {
    const back = heading(contour, at, -1);
    const ahead = heading(contour, at, 1);
    const reach =
      weight / Math.max(LEAST_MITRE, 1 - back.x * ahead.x - back.y * ahead.y);
    return {
      ...point,
      x: point.x - (ahead.y - back.y) * reach,
      y: point.y + (ahead.x - back.x) * reach,
    };
  });

module.exports = {embolden};
