import {clouds, grain, scatter} from './noise';

const TURN = 2 * Math.PI;

const wave = (turns) => 0.5 + 0.5 * Math.sin(TURN * turns);

/** The distance to the nearest whole number. */
const offWhole = (value) => Math.abs(value - Math.round(value));

/** From 0 to 1 as `value` passes zero, over a `width` that hides the pixels. */
const edge = (value, width) => Math.min(1, Math.max(0, 0.5 + value / width));

const SPRINKLES_ACROSS = 6;
const ICING = '#ff8fb1';
const SPRINKLE_COLORS = ['#ffffff', '#ffe066', '#2f9fd0', '#7fe0c8'];

function sprinkles(u, v) {
  const [x, y] = [u * SPRINKLES_ACROSS, v * SPRINKLES_ACROSS];
  const cell = Math.floor(x) + SPRINKLES_ACROSS * Math.floor(y);
  const dx = (x % 1) - 0.36 - 0.28 * scatter(cell, 1);
  const dy = (y % 1) - 0.36 - 0.28 * scatter(cell, 2);
  const angle = TURN * scatter(cell, 3);
  const along = Math.abs(dx * Math.cos(angle) + dy * Math.sin(angle));
  const across = dy * Math.cos(angle) - dx * Math.sin(angle);
  const cover = edge(
    0.085 - Math.hypot(Math.max(0, along - 0.24), across),
    0.04,
  );
  const {length} = SPRINKLE_COLORS;
  return (2 * Math.floor(length * scatter(cell, 4)) + cover) / (2 * length - 1);
}

function spots(u, v) {
  const from = (shift) =>
    Math.hypot(offWhole(2 * u + shift), offWhole(2 * v + shift));
  return edge(Math.max(0.19 - from(0.25), 0.12 - from(0.75)), 0.02);
}

/**
 * The built-in textures, which tile without a seam.
 * - shade(u, v): where a point of the tile lies along `colors`, from 0 to 1.
 * - size: a tile's side, in radii of the surface that wears it.
 * - gloss: from matt, 0, to glazed, 1.
 * - projection: how it lies on an implicit surface. Its sides are 'blended', or
 *   meet in 'crisp' seams; or it runs round in level 'layers', or through in 'slices'.
 */
export const TEXTURES = {
  bands: {
    colors: ['#17506c', '#247ba0', '#4ba3c3', '#c9e9ee'],
    shade(u, v) {
      const level = v + 0.03 * clouds(u, 2 * v);
      return 0.33 + 0.38 * wave(6 * level) + 0.75 * clouds(0.3, 2 * level);
    },
    size: 2,
    gloss: 0.25,
    projection: 'layers',
  },
  stripes: {
    colors: ['#4fae9f', '#70c1b3', '#b2dbbf', '#f3ffbd'],
    shade: (u, v) => 0.15 + 0.7 * wave(5 * v) + 0.6 * clouds(0.6, v),
    size: 1,
    gloss: 0.2,
    projection: 'layers',
  },
  candy: {
    colors: ['#fbeee9', '#ff1654'],
    shade: (u, v) => edge(offWhole(2 * u + v) - 0.25, 0.02),
    size: 1,
    gloss: 0.8,
    projection: 'slices',
  },
  carnival: {
    colors: [
      '#ff1654',
      '#ffc43d',
      '#fff8e7',
      '#70c1b3',
      '#247ba0',
      '#fff8e7',
      '#ff1654',
    ],
    shade: (u) => (Math.floor(6 * u) + edge(((6 * u) % 1) - 0.98, 0.04)) / 6,
    size: 1.3,
    gloss: 0.3,
    projection: 'slices',
  },
  checks: {
    colors: ['#e4f1ee', '#247ba0'],
    shade: (u, v) =>
      Math.abs(
        edge(offWhole(2 * u) - 0.25, 0.01) - edge(offWhole(2 * v) - 0.25, 0.01),
      ),
    size: 0.7,
    gloss: 0.5,
    projection: 'crisp',
  },
  squares: {
    colors: ['#d9eef3', '#247ba0'],
    shade: (u, v) =>
      edge(
        0.035 - Math.min(offWhole(4 * u + 0.5), offWhole(4 * v + 0.5)),
        0.025,
      ),
    size: 0.5,
    gloss: 0.1,
    projection: 'crisp',
  },
  spots: {colors: ['#e3203c', '#fff8ec'], shade: spots, size: 0.9, gloss: 0.5},
  sprinkles: {
    colors: SPRINKLE_COLORS.flatMap((color) => [ICING, color]),
    shade: sprinkles,
    size: 1.1,
    gloss: 0.6,
    projection: 'crisp',
  },
  waffle: {
    colors: ['#b9772f', '#e0a558', '#f6d191'],
    shade: (u, v) =>
      0.25 +
      0.6 *
        edge(
          0.11 - Math.min(offWhole(3 * (u + v)), offWhole(3 * (u - v))),
          0.1,
        ) +
      0.3 * clouds(2 * u, 2 * v),
    size: 0.6,
    gloss: 0.05,
    projection: 'crisp',
  },
  shell: {
    colors: ['#fbecd7', '#f7d4b2', '#e08a52', '#9c4726'],
    shade: (u, v) =>
      wave(5 * u + 0.9 * offWhole(9 * v) + 0.6 * clouds(u, v)) ** 2 *
      (0.55 + 0.45 * wave(2 * v)),
    size: 0.7,
    gloss: 0.8,
  },
  marble: {
    colors: ['#4d7f8c', '#a9c7cb', '#dce9ea', '#f2f6f5'],
    shade: (u, v) =>
      (2 * offWhole(u + 2 * v + 1.3 * clouds(u, v))) ** 0.4 +
      0.25 * clouds(2 * v, 2 * u),
    size: 1.4,
    gloss: 0.9,
  },
  wood: {
    colors: ['#6b3f1f', '#a86f3c', '#d39f62'],
    shade: (u, v) =>
      0.2 +
      0.6 * Math.sqrt(wave(7 * v + 1.1 * clouds(u, v))) +
      0.5 * clouds(u, 12 * v),
    size: 1.4,
    gloss: 0.3,
    projection: 'layers',
  },
  stone: {
    colors: ['#55606a', '#a3abb0', '#e4e6e3'],
    shade: (u, v) => 0.55 + 0.7 * clouds(u, v) + 0.25 * grain(u, v),
    size: 2,
    gloss: 0,
  },
  sand: {
    colors: ['#dba560', '#f2cd90', '#fdecc4'],
    shade: (u, v) => 0.55 + 0.35 * clouds(u, v) + 0.45 * grain(u, v),
    size: 1,
    gloss: 0,
  },
  grass: {
    colors: ['#2d6a3e', '#62a84c', '#c2e07a'],
    shade: (u, v) => 0.55 + 0.4 * clouds(u, v) + 0.65 * grain(u, v),
    size: 1,
    gloss: 0,
  },
  snow: {
    colors: ['#c5dded', '#e9f3fa', '#f8fbfe'],
    shade: (u, v) => 0.55 + 0.35 * clouds(u, v) + 0.55 * grain(u, v),
    size: 1,
    gloss: 0.1,
  },
};
