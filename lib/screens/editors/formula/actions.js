import ChartSpline from 'lucide-react-native/icons/chart-spline';
import Equal from 'lucide-react-native/icons/equal';
import Globe from 'lucide-react-native/icons/globe';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Sparkles from 'lucide-react-native/icons/sparkles';
import SquareFunction from 'lucide-react-native/icons/square-function';
import {Evaluation} from '../../evaluate';
import {graphFormula} from '../../graph';
import {HintSheet, SearchSheet} from '../../online';
import {SolveSheet} from '../../solve';

/**
 * What can be done with the formula that is being edited. A row is {id, icon,
 * label, name} with either `run(formula)`, or `getPanel`, whose component
 * is mounted with {formula, onClose}.
 */
export const ACTIONS = [
  {
    id: 'evaluate',
    icon: Equal,
    label: 'evaluating.title',
    getPanel: () => Evaluation,
  },
  {
    id: 'transform',
    icon: Shuffle,
    label: 'transform.title',
    getPanel: () => require('../../transform').TransformSheet,
  },
  {
    id: 'solve',
    icon: SquareFunction,
    label: 'solveSheet.title',
    getPanel: () => SolveSheet,
  },
  {id: 'graph', icon: ChartSpline, label: 'graph.short', run: graphFormula},
  {
    id: 'search',
    icon: Globe,
    label: 'online.searchShort',
    name: 'online.search',
    getPanel: () => SearchSheet,
  },
  {
    id: 'ask',
    icon: Sparkles,
    label: 'online.askShort',
    name: 'online.ask',
    getPanel: () => HintSheet,
  },
];
