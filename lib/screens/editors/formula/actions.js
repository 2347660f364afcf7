import Globe from 'lucide-react-native/icons/globe';
import Sparkles from 'lucide-react-native/icons/sparkles';
import {HintSheet, SearchSheet} from '../../online';

/**
 * What can be done with the formula that is being edited. A row is {id, icon,
 * label, name, isOffered(settings)} with either `run(formula)`, or `getPanel`,
 * whose component is mounted with {formula, onClose}.
 */
export const ACTIONS = [
  {
    id: 'search',
    icon: Globe,
    label: 'online.searchShort',
    name: 'online.search',
    getPanel: () => SearchSheet,
  },
  {id: 'ask', icon: Sparkles, label: 'online.ask', getPanel: () => HintSheet},
];
