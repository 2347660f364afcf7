import {plainValue} from '../../algebra';
import {tokenize} from '../../latex';
import {valueLatex, valueText} from '../../numbers';

const UNIT_SIGNS = {
  '\\circ': '°',
  '\\Omega': 'Ω',
  '\\mu': 'µ',
  '\\cdot': '·',
  '\\%': '%',
  '^': '^',
};

const entriesOf = (value) => [value].flat(2);

const unitText = (unit) =>
  tokenize(unit)
    .map(({type, text}) => (type === 'text' ? text : (UNIT_SIGNS[text] ?? '')))
    .join('')
    .replace('^°', '°');

function isRounded({re, im, error, exact}, decimals) {
  const differs = (part) =>
    part !== 0 &&
    Math.abs(Number(valueText([part, 0], {decimals})) - part) > error;
  // A zero that is left by cancellation may stand for something tiny.
  return differs(re) || differs(im) || (!exact && re === 0 && im === 0);
}

/** Values as the user sees them, each followed by the unit or a degree sign. */
export function display(values, {decimals, unit, isAngle}) {
  const written = (write, ending) =>
    values.map((value) => {
      const error = value.im === 0 ? value.error : 0;
      const digits = write(plainValue(value), {decimals, error});
      return ending && value.re && value.im
        ? `(${digits})${ending}`
        : digits + ending;
    });
  const latexEnding = isAngle ? '^{\\circ}' : '';
  const textEnding = isAngle ? '°' : '';
  return {
    latex: written(valueLatex, unit ? `\\,${unit}` : latexEnding).join(',\\ '),
    text: written(valueText, unit ? ` ${unitText(unit)}` : textEnding).join(
      ', ',
    ),
    isRounded: values
      .flatMap(entriesOf)
      .some((entry) => isRounded(entry, decimals)),
  };
}
