export {addsToArc, isAngle, withDegreesMarked} from './bare-degrees';
export {parseFormula} from './parse-formula';
export {isInDegrees} from './turns';
