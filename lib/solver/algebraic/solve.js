import {
  Form,
  definitionIn,
  exactValue,
  isMatrix,
  resolveNames,
  solveEquation,
} from '../../algebra';
import {
  build,
  findNode,
  freeSymbols,
  holdsMatrix,
  printExpression,
  signChoices,
  symbolLatex,
} from '../../latex';
import {Refusal, message} from '../../work';
import {pickStatement, statementsIn} from '../statements';
import {withinConditions} from './conditions';
import {isAngleIn, leavesRadians, withAngleUnit} from './degrees';
import {isEquation, sidesOf} from './equations';
import {lettersIn, plainLetters, unknownIn, unknownsOf} from './letters';
import {withIdentity, withMatrices} from './matrix';
import {provisoOf} from './proviso';
import {
  coverLine,
  decimalsFor,
  describeRoot,
  familyEquals,
  familyLatex,
  intervalList,
  rootList,
} from './root-list';
import {unitIn, unitOfUnknown} from './units';
import {listed, writerFor} from './writing';

const COUNTERS = ['k', 'n', 'm', 'k_1'];
const PERHAPS_MORE = '\\ldots?';

const usesFunction = ({type}) =>
  type === 'apply' || type === 'derivative' || type === 'limit';
const takesMatrix = ({type, name}) =>
  type === 'call' && ['det', 'abs', 'norm', 'trace'].includes(name);

/** Of y = x² - 4 = 0 the last two sides, and of a new function f(x) = x² - 4 its zeros. */
function twoSides(statement, definitionOf) {
  const sides = sidesOf(statement);
  const defined = definitionIn(statement);
  if (sides.length === 3 && defined) return sides.slice(1);
  if (sides.length > 2) throw new Refusal('solving.notEquation_chain');
  const isNewFunction =
    defined?.parameters &&
    !definitionOf(defined.name) &&
    unknownsOf(sides[1]).length > 0;
  return isNewFunction ? [sides[1], build.number(0)] : sides;
}

/** A side with the user's functions, derivatives and determinants worked out. */
function* writtenOut(side, definitionOf, budget) {
  const plain = findNode(side, usesFunction)
    ? resolveNames(side, definitionOf, lettersIn(side, definitionOf)).expression
    : side;
  const spelled = findNode(plain, takesMatrix)
    ? withMatrices(plain, definitionOf)
    : plain;
  if (!holdsMatrix(spelled)) return plain;
  const value = yield* exactValue(withIdentity(spelled), budget);
  if (isMatrix(value)) throw new Refusal('maths.dimension_number');
  return Form.toExpression(value);
}

/** One equation that holds for either sign of a ±. */
function withEitherSign(equation) {
  const choices = signChoices(equation);
  return choices.length === 1
    ? equation
    : build.equation(
        build.mul(...choices.map(({args}) => build.sub(...args))),
        build.number(0),
      );
}

function* equationIn(ast, options) {
  const equations = statementsIn(ast).flatMap((part, at) =>
    isEquation(part) ? [at] : [],
  );
  const chosen =
    options.statement ?? (equations.length === 1 ? equations[0] : undefined);
  const {statement, definitionOf} = pickStatement(ast, {
    ...options,
    statement: chosen,
  });
  const sides = [];
  for (const side of twoSides(statement, definitionOf))
    sides.push(yield* writtenOut(side, definitionOf, options.budget));
  return {
    equation: withEitherSign(build.equation(...sides)),
    unit: unitIn(statement),
  };
}

const needsEuler = ({type, name, args}) =>
  (type === 'call' && name !== 'sqrt') ||
  (type === 'pow' && args[1].type !== 'number');

/** Among other letters, the i of V = iR and the e of b² = a²(1 - e²) are two more. */
const constantsAsLetters = (equation) =>
  findNode(equation, needsEuler) ? ['i'] : ['i', 'e'];

const isEmpty = ({roots, intervals}) => roots.length + intervals.length === 0;

const mayHaveMore = ({isComplete, intervals}) =>
  !isComplete && !coverLine(intervals);

const NOTES = {
  'solving.noSolution': (solution) => isEmpty(solution) && solution.isComplex,
  'solving.noRealSolution': (solution) =>
    isEmpty(solution) && !solution.isComplex,
  'solving.identity': ({intervals}) => coverLine(intervals),
  'solving.maybeMore': mayHaveMore,
  'solving.conditional': ({isConditional}) => isConditional,
  'solving.alone': ({isAlone}) => isAlone,
  'solving.radians': ({isAngle}, ast, {angle}) =>
    angle === 'deg' && !isAngle && leavesRadians(ast),
};

export function* solveTask(question, options) {
  const ast = withAngleUnit(question, options);
  const {equation, unit} = yield* equationIn(ast, options);
  const unknown = unknownIn(equation, options);
  const others = unknownsOf(equation).filter((letter) => letter !== unknown);
  if (/^[zw]$/.test(unknown) && others.includes(`bar:${unknown}`))
    throw new Refusal('solving.notSolved');
  const letters = plainLetters(options, [
    unknown,
    ...(others.length > 0 ? constantsAsLetters(equation) : []),
  ]);
  const found = yield* solveEquation(
    letters.hide(equation).args,
    letters.nameOf(unknown),
    options,
  );
  const allowed = yield* withinConditions(found, ast, unknown);
  const solution = {
    ...found,
    roots: allowed ?? found.roots,
    isAlone: ast.type === 'list' && !allowed,
    isAngle: isAngleIn(ast, unknown, options.angle),
  };

  if (isEmpty(solution) && mayHaveMore(solution))
    throw new Refusal('solving.notSolved');
  const writer = writerFor(
    equation,
    {
      decimals: decimalsFor(solution.roots, options.decimals),
      unit: unitOfUnknown(equation, unit),
      isAngle: solution.isAngle,
    },
    letters,
  );
  const name = symbolLatex(unknown);
  const counter = COUNTERS.find(
    (letter) => !freeSymbols(equation).includes(letter),
  );
  const lone = solution.roots.filter(({period}) => !period);
  const families = solution.roots.filter(({period}) => period);
  const parts = [
    rootList(name, lone, writer),
    ...families.map((family) => name + familyEquals(family, counter, writer)),
    families.length > 0 && `${counter}\\in\\mathbb{Z}`,
    solution.hasUnlistedGaps
      ? equation.args.map(printExpression).join('\\equiv ')
      : intervalList(name, solution.intervals, writer),
    solution.isConditional &&
      writer.print(provisoOf(letters.hide(equation), letters.nameOf(unknown))),
    mayHaveMore(solution) && PERHAPS_MORE,
  ];
  return {
    latex: listed(parts.filter(Boolean)) || `${name}\\in\\varnothing`,
    ...(solution.intervals.length > 0
      ? {all: coverLine(solution.intervals)}
      : {
          roots: [
            ...lone.map((root) => describeRoot(root, writer)),
            ...families.map((family) => ({
              ...describeRoot(family, writer),
              latex: familyLatex(family, counter, writer),
            })),
          ],
        }),
    isComplete: solution.isComplete,
    notes: Object.keys(NOTES)
      .filter((code) => NOTES[code](solution, ast, options))
      .map((code) => message(code)),
  };
}
