import {definitionIn} from '../algebra';
import {printExpression} from '../latex';
import {Refusal} from '../work';

const statementsOf = (node) =>
  node.type === 'list' ? node.args.flatMap(statementsOf) : [node];

/** In x = kπ, k ∈ ℤ only the first is there to be computed. */
export const statementsIn = (ast) =>
  statementsOf(ast).filter(({type}, at) => at === 0 || type !== 'in');

/**
 * The statement that the user picked, by its index. In its `definitionOf`, what
 * the other statements define, as in a=2, b=3a, comes before the variable table.
 */
export function pickStatement(ast, {statement: index, definitionOf}) {
  if (ast.type !== 'list') return {statement: ast, definitionOf};
  const statements = statementsIn(ast);
  const statement = statements[statements.length === 1 ? 0 : index];
  if (!statement) {
    throw new Refusal('maths.needsStatement', {
      statements: statements.map(printExpression),
    });
  }
  const others =
    ast.joiner === 'or'
      ? []
      : statements.filter((other) => other !== statement);
  const definitions = others.map(definitionIn);
  return {
    statement,
    definitionOf(name) {
      const found = definitions.filter(
        (definition) => definition?.name === name,
      );
      return found.length === 1 ? found[0] : definitionOf(name);
    },
  };
}
