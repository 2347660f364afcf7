// How a bad or missing part of a formula shows.
import {message} from '../../work';
import {FAULT, SLOT} from '../colors';

const LONGEST_TOKEN = 40;

export const excerpt = (source) =>
  source.length > LONGEST_TOKEN
    ? `${[...source.slice(0, LONGEST_TOKEN)].slice(0, -1).join('')}…`
    : source;

const literal = (source) =>
  source
    .replace(/\s+/g, ' ')
    .replace(/[^a-zA-Z\d ]/gu, (char) => `\\char${char.codePointAt(0)}{}`);

/** LaTeX that shows this source as it was typed, in red. */
export const asFault = (source) =>
  `{\\textcolor{${FAULT}}{\\texttt{${literal(source)}}}}`;

export const EMPTY_SLOT = `\\textcolor{${SLOT}}{\\square}`;
export const MISSING_SLOT = `\\textcolor{${FAULT}}{\\square}`;

export const unsupported = (source) =>
  message('typeset.unsupported', {token: excerpt(source)});
export const unpaired = (source) =>
  message('typeset.unpaired', {token: excerpt(source)});
export const incomplete = (source) =>
  message('typeset.incomplete', {token: excerpt(source)});
