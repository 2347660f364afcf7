import {functionOf, membersOf} from '../../algebra';
import {build} from '../../latex';
import {unknownsOf} from './letters';

const TURNS_TRIED = 50;

/** x > 0 as it is, x ∈ [0, 2π) as a relation, and nothing for any other statement. */
function asCondition(node) {
  if (node.type === 'relation')
    return node.operators.includes('=') ? [] : [node];
  if (node.type !== 'in' || node.args[1].type !== 'interval') return [];
  const [member, {ends, args}] = node.args;
  return [
    build.relation(
      [...ends].map((end) => (end === '(' ? '<' : '<=')),
      [args[0], member, args[1]],
    ),
  ];
}

/** The roots that meet the conditions beside their equation, as in x² = 4, x > 0. Null if they can't be listed. */
export function withinConditions({roots, intervals}, ast, unknown) {
  const conditions =
    ast.type === 'list' && !ast.joiner ? ast.args.flatMap(asCondition) : [];
  const canApply =
    conditions.length > 0 &&
    conditions.length === ast.args.length - 1 &&
    unknownsOf(ast).length === 1 &&
    intervals.length === 0;
  if (!canApply) return null;
  const {valueAt} = functionOf(
    {type: 'piecewise', args: [build.number(1), build.list(conditions)]},
    [unknown],
  );
  const meets = ({value}) => value.im === 0 && valueAt(value) !== null;
  const families = roots
    .filter(({period}) => period)
    .map((family) => membersOf(family, TURNS_TRIED));
  const staysInReach = (members) =>
    !meets(members[0]) && !meets(members.at(-1));
  if (
    families.length > 0 &&
    !(families.every(staysInReach) && families.flat().some(meets))
  )
    return null;
  return [...roots.filter(({period}) => !period), ...families.flat()]
    .filter(meets)
    .sort((a, b) => a.value.re - b.value.re);
}
