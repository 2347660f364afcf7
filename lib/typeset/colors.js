export const INK = '#222222';
export const SOFT_INK = '#555555';
export const RULING = '#b9c2c5';
export const SHADE = '#f1f4f5';
export const LINK = '#1b5e7b';
export const SLOT = '#70c1b3';
export const FAULT = '#c80036';
