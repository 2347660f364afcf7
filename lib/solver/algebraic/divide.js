import {Form, definitionIn, divideForms} from '../../algebra';
import {build, findNode} from '../../latex';
import {Rational} from '../../numbers';
import {Refusal} from '../../work';
import {pickStatement} from '../statements';
import {plainLetters, unknownIn} from './letters';
import {denominatorOf} from './textbook';
import {writerFor} from './writing';

const termsOf = (node) => (node.type === 'add' ? node.args : [node]);

function operandsOf(node) {
  if (node.type === 'div') return node.args.map((arg) => Form.from(arg));
  if (node.type !== 'neg') throw new Refusal('solving.notDivision');
  const [dividend, divisor] = operandsOf(node.args[0]);
  return [Form.neg(dividend), divisor];
}

/** The remainder over the divisor, with its sign in front and no fraction inside. */
function leftOver(remainder, divisor, writer) {
  const written = writer.expression(remainder);
  if (termsOf(written)[0].type === 'neg')
    return build.neg(leftOver(Form.neg(remainder), divisor, writer));
  const scale = findNode(written, ({type}) => type === 'div')
    ? denominatorOf([remainder])
    : Rational.ONE;
  return build.div(
    ...[remainder, divisor].map((form) =>
      writer.expression(Form.scale(form, scale)),
    ),
  );
}

export function* divideTask(ast, options) {
  const {statement} = pickStatement(ast, options);
  const defined = definitionIn(statement);
  const fraction = defined?.expression ?? statement;
  const unknown = unknownIn(fraction, options);
  const letters = plainLetters(options, [unknown]);
  const variable = letters.nameOf(unknown);
  const [dividend, divisor] = operandsOf(letters.hide(fraction));
  yield;
  const {quotient, remainder} =
    divideForms(dividend, divisor, variable, options.budget) ?? {};
  if (!quotient) throw new Refusal('solving.notDivision');
  const writer = writerFor(fraction, {variable}, letters);
  const total = build.add(
    ...(Form.isZero(quotient) ? [] : termsOf(writer.expression(quotient))),
    ...(Form.isZero(remainder) ? [] : [leftOver(remainder, divisor, writer)]),
  );
  return {
    latex: writer.print(
      build.equation(defined ? statement.args[0] : fraction, total),
    ),
    quotient: writer.latex(quotient),
    remainder: writer.latex(remainder),
    notes: [],
  };
}
