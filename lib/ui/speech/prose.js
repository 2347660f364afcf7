import {parseMarkdown, plainText} from '../../markdown';
import {spokenFormula} from './formula';

/** The words of some Markdown, with its maths spoken. */
export const spokenProse = (t, markdown) =>
  plainText(parseMarkdown(markdown), (latex) => spokenFormula(t, latex));
