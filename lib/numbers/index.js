import * as Complex from './complex';
import * as Rational from './rational';

export {Complex, Rational};
export {FUNCTIONS, functionNamed, functionSpelled} from './functions';
export {realPower} from './functions/powers';
export {primeFactors} from './integers';
export {DEFAULT_DECIMALS, valueLatex, valueText, writeValue} from './format';
