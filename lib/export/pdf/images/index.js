import {addJpeg} from './jpeg';
import {addPng} from './png';

/** Work that adds an image file, and gives the reference to it. */
export const addImage = (file, name, bytes) =>
  (name.endsWith('.png') ? addPng : addJpeg)(file, bytes);
