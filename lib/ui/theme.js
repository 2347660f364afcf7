import {Platform} from 'react-native';

export const colors = {
  board: '#ecf0f1',
  paper: '#ffffff',
  ruling: '#edf4f7',
  control: '#f6f8f8',
  ink: '#222222',
  softInk: '#555555',
  faintInk: '#6f777a',
  hairline: '#d9e0e2',
  blue: '#247ba0',
  blueText: '#1b5e7b',
  teal: '#70c1b3',
  mint: '#b2dbbf',
  lime: '#f3ffbd',
  red: '#ff1654',
  redText: '#c80036',
  blush: '#ffe3ea',
  scrim: 'rgba(34, 34, 34, 0.4)',
};

/** The colours that text and icons may take. */
export const tones = {
  ink: colors.ink,
  soft: colors.softInk,
  blue: colors.blueText,
  red: colors.redText,
  white: colors.paper,
};

export const space = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};

export const radius = {control: 3, sheet: 12};

export const shadows = {
  control: '0 2px 4px rgba(0, 0, 0, 0.25)',
  key: '0 1px 2px rgba(0, 0, 0, 0.3)',
  card: '0 1px 2px rgba(0, 0, 0, 0.16)',
  overlay: '0 6px 24px rgba(0, 0, 0, 0.24)',
};

/** The smallest side of anything that can be tapped. */
export const TARGET = 44;

const fontFamily = Platform.select({
  web: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Inter, system-ui, sans-serif',
});

const monospace = Platform.select({
  ios: 'Menlo',
  android: 'monospace',
  default: 'ui-monospace, Menlo, Consolas, "DejaVu Sans Mono", monospace',
});

export const textStyles = {
  title: {fontFamily, fontSize: 21, lineHeight: 28, fontWeight: '600'},
  heading: {fontFamily, fontSize: 17, lineHeight: 24, fontWeight: '600'},
  strong: {fontFamily, fontSize: 15, lineHeight: 20, fontWeight: '600'},
  body: {fontFamily, fontSize: 15, lineHeight: 21},
  caption: {fontFamily, fontSize: 13, lineHeight: 18},
  small: {fontFamily, fontSize: 12, lineHeight: 16},
  tiny: {fontFamily, fontSize: 11, lineHeight: 16},
  mono: {fontSize: 13, lineHeight: 20, fontFamily: monospace},
};
