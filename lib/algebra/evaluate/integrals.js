import {Refusal} from '../../work';
import {findBreaks} from '../numeric/breaks';
import {integrate} from '../numeric/integrate';
import {evaluateBound} from './nodes';
import * as Scalar from './scalar';
import {compileIn, totalByParts} from './sampler';

export function* evaluateIntegral(node, outerScope) {
  if (node.args.length === 1) throw new Refusal('maths.needsLimits');
  const scope = {...outerScope, angle: null, isInIntegral: true};
  const from = yield* evaluateBound(node.args[1], scope);
  const to = yield* evaluateBound(node.args[2], scope);
  if (from === to) return Scalar.ZERO;
  const low = Math.min(from, to);
  const high = Math.max(from, to);
  const compile = (part) => compileIn(scope, part, [node.variable]);
  const breaks = findBreaks(node.args[0], compile, low, high, scope.budget);
  const value = yield* totalByParts(node, scope, (sampler) =>
    integrate(sampler.at, low, high, {
      breaks,
      isCostly: outerScope.isInIntegral || sampler.isCostly(),
    }),
  );
  return from < to ? value : Scalar.neg(value);
}
