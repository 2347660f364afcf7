import Braces from 'lucide-react-native/icons/braces';
import Brackets from 'lucide-react-native/icons/brackets';
import Divide from 'lucide-react-native/icons/divide';
import Equal from 'lucide-react-native/icons/equal';
import Parentheses from 'lucide-react-native/icons/parentheses';
import Sigma from 'lucide-react-native/icons/sigma';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Waves from 'lucide-react-native/icons/waves-horizontal';

/** How each task is listed. The `hint` stands where there is no answer to show. */
export const TASKS = {
  solve: {icon: Equal, title: 'solveSheet.solve', hint: 'solveSheet.solveHint'},
  factor: {
    icon: Parentheses,
    title: 'solveSheet.factor',
    hint: 'solveSheet.factorHint',
  },
  divide: {
    icon: Divide,
    title: 'solveSheet.divide',
    hint: 'solveSheet.divideHint',
  },
  system: {
    icon: Braces,
    title: 'solveSheet.system',
    hint: 'solveSheet.systemHint',
  },
  matrix: {
    icon: Brackets,
    title: 'solveSheet.matrix',
    hint: 'solveSheet.matrixHint',
  },
  derivative: {
    icon: TrendingUp,
    title: 'solveSheet.derivative',
    hint: 'solveSheet.derivativeHint',
  },
  integral: {
    icon: Sigma,
    title: 'solveSheet.integral',
    hint: 'solveSheet.integralHint',
  },
  ode: {icon: Waves, title: 'solveSheet.ode', hint: 'solveSheet.odeHint'},
};

export const OPERATIONS = {
  det: 'solveSheet.det',
  inverse: 'solveSheet.inverse',
  transpose: 'solveSheet.transpose',
  rank: 'solveSheet.rank',
  trace: 'solveSheet.trace',
  eigenvalues: 'solveSheet.eigenvalues',
  norm: 'solveSheet.norm',
};
