import {createSurface} from './scene';

const {PI} = Math;
const {raw} = String;

const ROUND = [0, 2 * PI];
const POLE_TO_POLE = [-PI / 2, PI / 2];

const lookOf = (look) =>
  look.startsWith('#') ? {color: look} : {textureId: look};

const implicit = (look, equation, box, resolution = 48) =>
  createSurface('implicit', {
    ...lookOf(look),
    exprs: [equation],
    box,
    resolution,
  });

const parametric = (
  look,
  exprs,
  [vMin, vMax],
  [uMin, uMax] = ROUND,
  resolution = 64,
) =>
  createSurface('parametric', {
    ...lookOf(look),
    ...{exprs, uMin, uMax, vMin, vMax, resolution},
  });

/** A curve, given by its radius and height at v, turned about the z axis. */
const turned = (look, radius, height, range) =>
  parametric(look, [raw`${radius}\cos u`, raw`${radius}\sin u`, height], range);

const SCENES = {
  planet: {
    camera: {azimuth: 10, elevation: 20, zoom: 1.04},
    surfaces: [
      implicit('bands', 'x^2+y^2+z^2=1', [-1.2, 1.2, -1.2, 1.2, -1.2, 1.2]),
      turned('stripes', 'v', raw`-0.25v\sin u`, [1.3, 2]),
      implicit(
        'stone',
        'x^2+(y-1.35)^2+(z-1.05)^2=0.04',
        [-0.3, 0.3, 1.1, 1.6, 0.8, 1.3],
        24,
      ),
      implicit(
        'sand',
        '(x-1)^2+(y+1.2)^2+(z+0.8)^2=0.015',
        [0.8, 1.2, -1.4, -1, -1, -0.6],
        24,
      ),
    ],
  },
  seashell: {
    camera: {azimuth: -14, elevation: 20, zoom: 1.04},
    surfaces: [
      parametric(
        'shell',
        [
          raw`e^{0.1u}(1+\cos v)\cos u`,
          raw`e^{0.1u}(4.4+1.6\sin v)-2.8`,
          raw`-e^{0.1u}(1+\cos v)\sin u`,
        ],
        ROUND,
        [-14 * PI, -PI / 2],
        128,
      ),
      implicit(
        'sand',
        raw`0.11(x^2+y^2)+5(z+1.55+0.025\sin(5x+2y))^2=1`,
        [-3.1, 3.1, -3.1, 3.1, -2.1, -1],
        64,
      ),
      implicit(
        '#fdeef2',
        '(x-1.4)^2+(y+1.2)^2+(z+0.9)^2=0.12',
        [1, 1.8, -1.6, -0.8, -1.3, -0.5],
        24,
      ),
    ],
  },
  snowman: {
    camera: {azimuth: 24, elevation: 12, zoom: 1.02},
    surfaces: [
      implicit(
        'snow',
        raw`x^2+y^2=\max(1-z^2,0.56-(z-1.3)^2,0.3-(z-2.35)^2)`,
        [-1.1, 1.1, -1.1, 1.1, -1.1, 3],
        64,
      ),
      parametric(
        '#ff7a1a',
        [raw`1.15-0.7v`, raw`0.1v\cos u`, raw`2.35+0.1v\sin u`],
        [0, 1],
        ROUND,
        24,
      ),
      turned('candy', raw`(0.47+0.14\cos v)`, raw`1.96+0.14\sin v`, ROUND),
      implicit(
        '#1b5e7b',
        raw`\min((7x^2+7y^2)^4+(3z-9.1)^8,(2.4x^2+2.4y^2)^4+(20z-55)^2)=1`,
        [-0.7, 0.7, -0.7, 0.7, 2.6, 3.4],
      ),
      implicit(
        '#222222',
        '(x-0.47)^2+(|y|-0.2)^2+(z-2.52)^2=0.004',
        [0.4, 0.6, -0.3, 0.3, 2.4, 2.6],
        32,
      ),
      implicit(
        '#222222',
        raw`(x^2+(z-1.3)^2-0.56)^2+y^2+0.01\sin^2(12z-16)=0.004`,
        [0.55, 0.85, -0.1, 0.1, 0.95, 1.72],
      ),
    ],
  },
  toadstools: {
    camera: {azimuth: 14, elevation: 14, zoom: 1.16},
    surfaces: [
      implicit(
        'spots',
        raw`0.6(x^2+y^2)+6(z-2+0.3(x^2+y^2))^2=1`,
        [-1.4, 1.4, -1.4, 1.4, 1.3, 2.5],
        64,
      ),
      turned('#f6ead2', raw`(0.24+0.06(v-1.7)^2)`, 'v', [-0.1, 1.9]),
      implicit(
        'spots',
        raw`3(x-0.7)^2+3(y-1.1)^2+16(z-0.9+0.7(x-0.7)^2+0.7(y-1.1)^2)^2=1`,
        [0, 1.4, 0.4, 1.8, 0.5, 1.2],
      ),
      parametric(
        '#f6ead2',
        [raw`0.7+(0.2-0.1v)\cos u`, raw`1.1+(0.2-0.1v)\sin u`, 'v'],
        [-0.2, 0.8],
        ROUND,
        24,
      ),
      implicit(
        'grass',
        '0.28(x^2+y^2)+9(z+0.25)^2=1',
        [-2, 2, -2, 2, -0.6, 0.1],
      ),
    ],
  },
  doughnut: {
    camera: {azimuth: 30, elevation: 36, zoom: 1.02},
    surfaces: [
      turned(
        'sprinkles',
        raw`(2+1.06\cos(v+0.14\sin 9u))`,
        raw`1.06\sin(v+0.14\sin 9u)`,
        [0.35, 3.2],
      ),
      turned('sand', raw`(2+\cos v)`, raw`\sin v`, ROUND),
      implicit(
        'marble',
        raw`(0.06x^2+0.06y^2)^6+25(z+1.2)^2=1`,
        [-4.2, 4.2, -4.2, 4.2, -1.5, -0.9],
        64,
      ),
    ],
  },
  iceCream: {
    camera: {azimuth: 30, elevation: 12, zoom: 1.04},
    surfaces: [
      turned('waffle', '0.3v', 'v-3', [0, 3]),
      turned(
        '#a8e0c8',
        raw`(1+0.12e^{-30(v+0.3)^2}(1+0.5\sin 11u))\cos v`,
        raw`0.35+0.9\sin v`,
        POLE_TO_POLE,
      ),
      implicit(
        'sprinkles',
        'x^2+y^2+1.2(z-1.45)^2=0.72',
        [-1, 1, -1, 1, 0.6, 2.3],
      ),
      implicit(
        '#d80c3c',
        'x^2+y^2+(z-2.42)^2=0.06',
        [-0.3, 0.3, -0.3, 0.3, 2.1, 2.7],
        24,
      ),
      parametric(
        'candy',
        [raw`0.1\cos u`, raw`0.5v+0.11\sin u`, '1+v'],
        [0.5, 1.9],
        ROUND,
        24,
      ),
    ],
  },
  balloon: {
    camera: {azimuth: 10, elevation: 10, zoom: 1.12},
    surfaces: [
      turned('carnival', raw`(1+0.3\sin v)\cos v`, raw`1.25\sin v`, [
        -1.25,
        PI / 2,
      ]),
      turned('waffle', raw`0.22\sqrt[6]{v}`, '0.28v-1.8', [0, 1]),
      implicit(
        '#6b3f1f',
        '(|x|-0.15)^2+(|y|-0.15)^2=0.0001',
        [-0.17, 0.17, -0.17, 0.17, -1.55, -1.15],
      ),
      implicit(
        'snow',
        raw`x^2+(z+0.9)^2=0.07-0.25(y-1.3)^2+0.015\cos(18y-23.4)`,
        [-0.4, 0.4, 0.6, 2, -1, -0.5],
      ),
      implicit(
        'snow',
        raw`(x+1)^2+(z+0.3)^2=0.09-0.2(y+1.5)^2+0.02\cos(16y+24)`,
        [-1.4, -0.6, -2.3, -0.7, -0.42, 0.1],
      ),
    ],
  },
  knot: {
    camera: {azimuth: 14, elevation: 12, zoom: 1.02},
    surfaces: [
      parametric(
        'checks',
        [
          raw`0.7\sin 3u+0.5\sin v`,
          raw`(2.4+0.8\cos 3u+0.5\cos v)\sin 2u`,
          raw`-(2.4+0.8\cos 3u+0.5\cos v)\cos 2u`,
        ],
        ROUND,
        ROUND,
        96,
      ),
      implicit(
        'wood',
        raw`(0.25x^2+0.25y^2)^8+(4z+15.6)^8=1`,
        [-2.1, 2.1, -2.1, 2.1, -4.2, -3.6],
        64,
      ),
      implicit(
        '#ff1654',
        'x^2+y^2+z^2=0.5',
        [-0.8, 0.8, -0.8, 0.8, -0.8, 0.8],
        24,
      ),
    ],
  },
};

export const SAMPLE_IDS = Object.keys(SCENES);

/** A sample scene's copy, which shares nothing with it. */
export const copySample = (id) => ({
  ...structuredClone(SCENES[id]),
  showAxes: false,
});
