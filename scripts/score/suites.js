import {score as meaning} from './meaning';

// Each suite takes the folder of cases and gives rows of figures.
export const suites = {meaning};
