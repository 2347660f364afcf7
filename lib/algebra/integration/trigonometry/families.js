import {Rational} from '../../../numbers';
import * as Form from '../../normal';
import {commonUnit} from '../../simplify/multiples';
import {
  X,
  partsOf,
  raised,
  rewriteParts,
  slopeOf,
  varies,
  wholeExponentOf,
} from '../forms';

// Circular and hyperbolic functions obey the same laws, up to a sign:
// C² = 1 + sign·S², S' = C and C' = sign·S.

const {add, call, div, mul, sub} = Form;

const HIGHEST_MULTIPLE = 8;

export const SINE = Form.symbol('#sine');
export const COSINE = Form.symbol('#cosine');

// Each function as powers of the sine and the cosine.
const POWERS = {
  sin: [1, 0],
  cos: [0, 1],
  tan: [1, -1],
  cot: [-1, 1],
  sec: [0, -1],
  csc: [-1, 0],
};

function createFamily(ending, sign) {
  const powers = new Map(
    Object.entries(POWERS).map(([name, pair]) => [name + ending, pair]),
  );
  return {
    sign,
    nameOf: (name) => name + ending,
    call: (name, angle) => call(name + ending, angle),
    has: (form) => form.type === 'call' && powers.has(form.name),
    written: ({name}, pair) =>
      mul(...pair.map((part, at) => raised(part, powers.get(name)[at]))),
  };
}

const CIRCULAR = createFamily('', Form.MINUS_ONE);
export const HYPERBOLIC = createFamily('h', Form.ONE);
export const FAMILIES = [CIRCULAR, HYPERBOLIC];

/** The sine and cosine of count·θ + shift, from those of θ. */
function ofMultiple(family, count, shift) {
  const step = count < 0 ? Form.neg(SINE) : SINE;
  let [sine, cosine] = [family.call('sin', shift), family.call('cos', shift)];
  for (let done = 0; done < Math.abs(count); done++) {
    [sine, cosine] = [
      Form.expand(add(mul(sine, COSINE), mul(cosine, step))),
      Form.expand(add(mul(cosine, COSINE), mul(family.sign, sine, step))),
    ];
  }
  return [sine, cosine];
}

/** An integrand as a `body` in the SINE and COSINE of one linear `angle`, or null. */
export function inOneAngle(integrand) {
  const isWave = (part) => FAMILIES.some(({has}) => has(part)) && varies(part);
  const calls = partsOf(integrand, isWave);
  const family = calls.length > 0 && FAMILIES.find(({has}) => calls.every(has));
  const slopes = calls.map(({args}) => slopeOf(args[0]));
  const slope = family && !slopes.includes(null) && commonUnit(slopes);
  if (!slope) return null;
  const countOf = ({args}) =>
    Rational.toNumber(div(slopeOf(args[0]), slope).value);
  if (calls.some((wave) => Math.abs(countOf(wave)) > HIGHEST_MULTIPLE))
    return null;
  const angle =
    calls.find((wave) => countOf(wave) === 1)?.args[0] ?? mul(slope, X);
  const pairOf = (wave) =>
    Form.equals(wave.args[0], angle)
      ? [SINE, COSINE]
      : ofMultiple(
          family,
          countOf(wave),
          Form.expand(
            sub(wave.args[0], mul(Form.integer(countOf(wave)), angle)),
          ),
        );
  const body = rewriteParts(
    integrand,
    (part) => isWave(part) && family.written(part, pairOf(part)),
  );
  return varies(body) ? null : {family, angle, slope, body};
}

/** Powers of a sine and a cosine, with tan, cot, sec and csc in place of dividing by them. */
export function quotientFree(family, angle, sines, cosines) {
  const tangents = Math.max(0, Math.min(sines, -cosines));
  const cotangents = Math.max(0, Math.min(cosines, -sines));
  const sinesLeft = sines - tangents + cotangents;
  const cosinesLeft = cosines + tangents - cotangents;
  const counts = {
    tan: tangents,
    cot: cotangents,
    sin: sinesLeft,
    csc: -sinesLeft,
    cos: cosinesLeft,
    sec: -cosinesLeft,
  };
  return Form.productOf(
    Object.entries(counts)
      .filter(([, count]) => count > 0)
      .map(([name, count]) => raised(family.call(name, angle), count)),
  );
}

/** 1/cos²x is sec²x, and 1/tan x is cot x. */
export const withReciprocals = (form, family) =>
  rewriteParts(form, (part) => {
    const count = wholeExponentOf(part);
    const base = Form.baseOf(part);
    if (!(count < 0 && family.has(base))) return null;
    const [sines, cosines] = POWERS[base.name.slice(0, 3)];
    return quotientFree(family, base.args[0], sines * count, cosines * count);
  });
