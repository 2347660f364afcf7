import {strToU8, zipSync} from 'fflate';

import {fileName} from '../file-name';

/** What `writeTex` gave as one file: the .tex itself, or a zip of it and its figures. */
export function packTex(title, {text, files}) {
  if (files.length === 0) return strToU8(text);
  // Pictures are compressed already.
  const figures = files.map(({name, bytes}) => [name, [bytes, {level: 0}]]);
  return zipSync({
    [fileName(title, 'tex')]: strToU8(text),
    ...Object.fromEntries(figures),
  });
}
