export {calculusChoices} from './choices';
export {derivativeTask} from './derivative';
export {integralTask} from './integral';
export {odeTask} from './ode';
