import {Form, functionOf, membersOf} from '../../algebra';
import {build} from '../../latex';
import {unknownsOf} from './letters';

const TURNS_TRIED = 50;

const isWhole = ({form}) => Boolean(form) && Form.isInteger(form);

// Each tells whether a real root belongs. ℕ starts at 0.
const NUMBER_SETS = {
  'mathbb:R': () => true,
  'mathbb:Z': isWhole,
  'mathbb:N': (root) => isWhole(root) && root.value.re >= 0,
};

const isComparison = ({type, operators}) =>
  type === 'relation' && !operators.includes('=');

const numberSetIn = ({type, args}, unknown) =>
  type === 'in' && args[0].name === unknown && NUMBER_SETS[args[1].name];

/** The roots that meet the conditions beside their equation, as in x² = 4, x > 0. Null if they can't be listed. */
export function* withinConditions({roots, intervals}, ast, unknown) {
  if (ast.type !== 'list' || ast.joiner) return null;
  const conditions = ast.args.filter(isComparison);
  const sets = ast.args.flatMap((part) => numberSetIn(part, unknown) || []);
  const canApply =
    conditions.length + sets.length === ast.args.length - 1 &&
    unknownsOf(ast).filter((name) => !NUMBER_SETS[name]).length === 1 &&
    intervals.length === 0;
  if (!canApply) return null;
  const {valueAt} = functionOf(
    {type: 'piecewise', args: [build.number(1), build.list(conditions)]},
    [unknown],
  );
  const meets = (root) =>
    root.value.im === 0 &&
    sets.every((holds) => holds(root)) &&
    valueAt(root.value) !== null;
  const families = [];
  for (const family of roots.filter(({period}) => period))
    families.push(yield* membersOf(family, TURNS_TRIED));
  const staysInReach = (members) =>
    [members[0], members.at(-1)].every(({value}) => valueAt(value) === null);
  if (
    families.length > 0 &&
    !(families.every(staysInReach) && families.flat().some(meets))
  )
    return null;
  return [...roots.filter(({period}) => !period), ...families.flat()]
    .filter(meets)
    .sort((a, b) => a.value.re - b.value.re);
}
