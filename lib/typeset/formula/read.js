import {message} from '../../work';
import {FAULT} from '../colors';
import {katexTree} from './katex-tree';

const asFault = (source) =>
  `\\textcolor{${FAULT}}{\\texttt{${source.replace(/[^\w\s]|_/gu, (char) => `\\char${char.codePointAt(0)}{}`)}}}`;

export function readFormula(latex, options) {
  try {
    return {tree: katexTree(latex, options), errors: []};
  } catch {
    return {
      tree: katexTree(asFault(latex), options),
      errors: [message('typeset.unsupported', {token: latex})],
    };
  }
}
