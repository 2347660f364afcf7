import {score as formulas} from './formulas';
import {score as importing} from './import';
import {score as maths} from './maths';
import {score as meaning} from './meaning';

// Each suite takes the folder of cases and gives rows of figures.
export const suites = {formulas, importing, maths, meaning};
