import {statementsIn} from '../statements';
import {findEquation} from './ode/read';
import {holds, subjectOf, variablesOf} from './subject';

/**
 * For each task of calculus, null if it doesn't apply to a formula, or else whether
 * the formula itself asks for it (`isAsked`) and the `variables` to choose from.
 */
export function calculusChoices(ast) {
  const subjects = statementsIn(ast).map(subjectOf).filter(Boolean);
  const asked = {isAsked: true, variables: []};
  function choiceFor(type) {
    if (subjects.some(({body}) => holds(body, type))) return asked;
    const variables = [...new Set(subjects.flatMap(variablesOf))];
    return subjects.length > 0 ? {isAsked: false, variables} : null;
  }
  return {
    derivative: choiceFor('derivative'),
    integral: choiceFor('integral'),
    ode: findEquation(ast) ? asked : null,
  };
}
