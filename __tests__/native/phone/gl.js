// A stand-in for expo-gl's context. It draws nothing, records each call, and has
// only the methods that the library's C++ source implements.
import {readFileSync, readdirSync} from 'node:fs';
import {View} from 'react-native';

const FOLDER = 'node_modules/expo-gl/common';

const source = readdirSync(FOLDER)
  .filter((name) => /^EXWebGL.*\.(cpp|def)$/.test(name))
  .map((name) => readFileSync(`${FOLDER}/${name}`, 'utf8'))
  .join('\n');
const named = (pattern) =>
  [...source.matchAll(pattern)].map(([, name]) => name);

const UNIMPLEMENTED = named(/^UNIMPL_NATIVE_METHOD\((\w+)/gm);
const METHODS = named(/^NATIVE_(?:WEBGL2_)?METHOD\((\w+)/gm).filter(
  (name) => !UNIMPLEMENTED.includes(name),
);
const CONSTANTS = named(/^GL_CONSTANT\((\w+)/gm);

const SAMPLER_2D = 0x8b5e;

const PARAMETERS = {
  VERSION: 'OpenGL ES 3.0',
  SCISSOR_BOX: [0, 0, 1, 1],
  VIEWPORT: [0, 0, 1, 1],
};

const ANSWERS = {
  getParameter: (code) => PARAMETERS[CONSTANTS[code]] ?? 4096,
  getExtension: () => null,
  getShaderPrecisionFormat: () => ({precision: 23}),
  getProgramInfoLog: () => '',
  getShaderInfoLog: () => '',
  // Every program links, and has one uniform: its texture.
  getProgramParameter: (program, code) =>
    Number(CONSTANTS[code] !== 'ACTIVE_ATTRIBUTES'),
  getActiveUniform: () => ({name: 'map', type: SAMPLER_2D, size: 1}),
};

export const contexts = [];

export function createContext() {
  const gl = {
    supportsWebGL2: true,
    drawingBufferWidth: 1170,
    drawingBufferHeight: 960,
    ...Object.fromEntries(CONSTANTS.map((name, code) => [name, code])),
    ...Object.fromEntries(
      METHODS.map((name) => [name, jest.fn(ANSWERS[name] ?? (() => ({})))]),
    ),
  };
  contexts.push(gl);
  return gl;
}

export function GLView(props) {
  return <View {...props} />;
}

GLView.createContextAsync = async () => createContext();
GLView.destroyContextAsync = jest.fn();
