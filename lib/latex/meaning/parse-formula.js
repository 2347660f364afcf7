import {message} from '../../work';
import {parseStandard} from '../aliases';
import {freeSymbols} from '../expression';
import {withDegreesMarked} from './bare-degrees';
import {checkNegativePairs} from './brackets';
import {withColumns} from './columns';
import {readStatements, rowsOf} from './statements';
import {Trouble, broken, forDisplay} from './trouble';

const LONGEST_TOKEN = 24;

const CAUSES = {
  exponent: 'latex.unsupported_exponent',
  comma: 'latex.unsupported_comma',
  column: 'latex.unsupported_column',
};

const isBracket = (node) => /^[()[\]]$/.test((node.base ?? node).name);

/** A formula cut out of a line of prose may keep one of the line's brackets, as \left.t>0\right) does. */
function withoutCutBracket(nodes) {
  const [{open, close, body} = {}, next] = nodes;
  const isCut =
    !next &&
    open === '.' &&
    close === ')' &&
    body.filter(isBracket).length % 2 === 0;
  return isCut ? body : nodes;
}

function readFormula(source, options) {
  const context = {
    source,
    variables: options.variables ?? [],
    varies: options.varies,
    functions: [...(options.functions ?? [])],
    timeDerivatives: options.timeDerivatives ?? false,
    depth: 0,
    // The variables of the sums and limits that are open.
    indices: [],
    hasLetterC: false,
    // An asin with no brackets, which may be the a·sin of a recogniser.
    gluedInverse: null,
    stacks: [],
    negativePairs: [],
    isInEvaluation: false,
    isInAngle: false,
    hasDegrees: false,
    hasUnits: false,
    hasUprightVariables: false,
    hasDecimalCommas: false,
  };
  const tree = parseStandard(source);
  if (tree.tooDeep) throw broken(tree);
  const rows = rowsOf(withoutCutBracket(tree.body));
  const ast = readStatements(rows, context);
  const isOnlyProse = !ast || /^text:.*( |[^ -~])/.test(ast.name);
  if (rows.length > 0 && isOnlyProse) {
    throw forDisplay(rows[0][0]);
  }
  if (context.gluedInverse && freeSymbols(ast).includes('a')) {
    throw forDisplay(context.gluedInverse);
  }
  if (context.negativePairs.length > 0)
    checkNegativePairs(ast, context.negativePairs);
  const meant =
    ast && context.stacks.length > 0 ? withColumns(ast, context.stacks) : ast;
  return context.hasDegrees ? withDegreesMarked(meant) : meant;
}

function tokenAt(source, {start, end}) {
  const characters = [...source.slice(start, end).trim()];
  return characters.length > LONGEST_TOKEN
    ? `${characters.slice(0, LONGEST_TOKEN).join('')}…`
    : characters.join('');
}

/**
 * What a formula means, as `{ast, error, displayOnly}`. With an error there is
 * no `ast`, `range` says where reading stopped, and `displayOnly` tells a
 * formula that has no value from one that is broken. See docs/notation.md.
 */
export function parseFormula(latex, options = {}) {
  try {
    const ast = readFormula(latex, options);
    return {
      ast,
      error: ast ? null : message('latex.empty'),
      displayOnly: false,
    };
  } catch (trouble) {
    if (!(trouble instanceof Trouble)) throw trouble;
    const {range, displayOnly, cause} = trouble;
    const error = message(CAUSES[cause] ?? 'latex.unsupported', {
      token: tokenAt(latex, range),
    });
    return {ast: null, error, displayOnly, range};
  }
}
