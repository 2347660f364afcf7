// A formula that is being edited is laid out term by term, so that a key press
// costs only the term that it changed.
import {parseSyntax} from '../../latex';
import {createMemory} from '../../work';
import {INFIXES, SWITCHES, TAKES_SLOTS} from './commands';
import {DEFINES_MACRO} from './katex-tree';
import {limitPassed, readFormula} from './read';

const SIGNS = new Set('+-=');
// Stands in for the term before, so that a sign keeps its spacing.
const NEIGHBOUR = '{}';

const rememberTerm = createMemory(500);

function isOperand({type, name, base}) {
  if (type === 'scripts') return base !== null && isOperand(base);
  if (type === 'char') return /[\w)\]]/.test(name);
  return type === 'fence' || TAKES_SLOTS.has(name);
}

function termStarts(latex) {
  const {body} = parseSyntax(latex);
  const reachesOn = ({name}) => SWITCHES.has(name) || INFIXES.has(name);
  if (body.some((node) => reachesOn(node.base ?? node))) return [0];
  const signs = body.filter(
    ({name}, at) => at > 0 && SIGNS.has(name) && isOperand(body[at - 1]),
  );
  return [0, ...signs.map(({start}) => start)];
}

/** As `readFormula`. The tree's `origins` say where each child's ranges count from. */
export function readByTerms(latex, options) {
  if (limitPassed(latex) || DEFINES_MACRO.test(latex))
    return readFormula(latex, options);
  const starts = termStarts(latex);
  const whole = {children: [], origins: [], height: 0, depth: 0};
  for (let at = 0; at < starts.length; at++) {
    const lead = at > 0 ? NEIGHBOUR : '';
    const source = latex.slice(starts[at], starts[at + 1]);
    const {tree, errors} = rememberTerm(
      `${options.display}${at > 0} ${source}`,
      () => readFormula(source, {...options, lead}),
    );
    if (errors.length > 0) return readFormula(latex, options);
    whole.children.push(...tree.children);
    whole.origins.push(...tree.children.map(() => starts[at]));
    whole.height = Math.max(whole.height, tree.height);
    whole.depth = Math.max(whole.depth, tree.depth);
  }
  return {tree: whole, errors: []};
}
