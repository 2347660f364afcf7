// The packed form that lib/typeset/fonts/ reads back, one glyph at a time.
const {encode} = require('vlq');
const {embolden} = require('./embolden');

const START = 0;
const CORNER = 1;
const CONTROL = 2;

const KERNED = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz.,'];

const POINTS_OF_COMMAND = {
  moveTo: ([x, y]) => [{kind: START, x, y}],
  lineTo: ([x, y]) => [{kind: CORNER, x, y}],
  quadraticCurveTo: ([controlX, controlY, x, y]) => [
    {kind: CONTROL, x: controlX, y: controlY},
    {kind: CORNER, x, y},
  ],
  closePath: () => [],
};

/** As in TrueType, a point midway between two control points goes unsaid. */
const isImplied = (point, before, after) =>
  point.kind === CORNER &&
  before.kind === CONTROL &&
  after?.kind === CONTROL &&
  before.x + after.x === 2 * point.x &&
  before.y + after.y === 2 * point.y;

function contoursOf({path}) {
  const contours = [];
  path.commands
    .flatMap(({command, args}) => POINTS_OF_COMMAND[command](args))
    .filter((point, at, all) => !isImplied(point, all[at - 1], all[at + 1]))
    .forEach((point) =>
      point.kind === START
        ? contours.push([point])
        : contours.at(-1).push(point),
    );
  return contours;
}

/** Two integers a point: the step in x with the kind in its low bits, and the step in y. */
function packOutline(glyph, weight) {
  const points = contoursOf(glyph)
    .flatMap((contour) => embolden(contour, weight))
    .map(({kind, x, y}) => ({kind, x: Math.round(x), y: Math.round(y)}));
  return encode(
    points.flatMap(({kind, x, y}, at) => {
      const from = points[at - 1] ?? {x: 0, y: 0};
      return [(x - from.x) * 4 + kind, y - from.y];
    }),
  );
}

function packMetrics({advanceWidth, path}, weight) {
  const {minX, minY, maxX, maxY} = path.bbox;
  const box = path.commands.length
    ? [minX - weight, minY - weight, maxX + weight, maxY + weight]
    : [0, 0, 0, 0];
  return encode([advanceWidth, ...box].map(Math.round));
}

/** The font's glyphs within these ranges of code points, by character. */
const glyphsOf = (font, ranges) =>
  new Map(
    font.characterSet
      .filter(
        (code) =>
          font.hasGlyphForCodePoint(code) &&
          ranges.some(([first, last]) => code >= first && code <= last),
      )
      .map((code) => [
        String.fromCodePoint(code),
        font.glyphForCodePoint(code),
      ]),
  );

const packGlyphs = (glyphs, weight = 0) => ({
  chars: [...glyphs.keys()].join(''),
  glyphs: [...glyphs.values()].map(
    (glyph) => `${packMetrics(glyph, weight)} ${packOutline(glyph, weight)}`,
  ),
});

/** As `{A: {V: -111}}`. */
function kerningPairs(font) {
  const kerningOf = (pair) => {
    const {glyphs, positions} = font.layout(pair);
    return positions[0].xAdvance - glyphs[0].advanceWidth;
  };
  const pairsAfter = (first) =>
    Object.fromEntries(
      KERNED.map((second) => [second, kerningOf(first + second)]).filter(
        ([, amount]) => amount !== 0,
      ),
    );
  return Object.fromEntries(KERNED.map((first) => [first, pairsAfter(first)]));
}

module.exports = {glyphsOf, kerningPairs, packGlyphs};
