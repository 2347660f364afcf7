import {readingOrder} from '../../document';
import {runInSlices} from '../../work';
import {asComment} from '../comment';
import {orComment, writeFormula, writeFunction} from './formula';
import {writeGraph2d, writeGraph3d} from './graphs';
import {identifier} from './names';
import {createScope} from './scope';

const describePicture = ({caption}) => asComment(`[Picture] ${caption ?? ''}`);

const WRITERS_BY_KIND = {
  formula: writeFormula,
  text: ({markdown}) => asComment(markdown.replace(/^#+ |\\$/gm, '')),
  figure: describePicture,
  image: describePicture,
  shape: () => '',
  graph2d: writeGraph2d,
  graph3d: writeGraph3d,
};

/** Declares a variable of the table, and gives any line that is no declaration. */
function writeVariable(name, scope) {
  const {expression, parameters} = scope.definitionOf(name) ?? {};
  if (parameters)
    return `${scope.names.of(name)} = ${writeFunction(expression, parameters, scope).text};`;
  if (expression) scope.variable(name);
  return '';
}

function* script({title, variables = {}, items}, angle) {
  const scope = createScope(variables, angle);
  const functions = Object.entries(variables).map(([name, latex]) =>
    orComment(() => writeVariable(name, scope), `${name} = ${latex}`),
  );
  const body = [];
  for (const {kind, payload} of readingOrder(items)) {
    body.push(WRITERS_BY_KIND[kind](payload, scope));
    yield body.length / items.length;
  }
  const opening = [
    [asComment(title), 'format long'],
    [...scope.helpers],
    [...scope.declarations, ...functions],
  ];
  const paragraphs = opening
    .map((lines) => lines.filter(Boolean).join('\n'))
    .concat(body);
  return `${paragraphs.filter(Boolean).join('\n\n')}\n`;
}

/** A script for MATLAB or Octave. `angle` is the unit of formulas that have no result of their own. */
export const writeMatlab = (
  document,
  {angle = 'rad', signal, onProgress} = {},
) => runInSlices(script(document, angle), {signal, onProgress});

/** A script runs only under a name that is an identifier, and not that of one of its variables. */
export const scriptName = (title) => `${identifier(title)}_script.m`;
