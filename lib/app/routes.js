import BookOpen from 'lucide-react-native/icons/book-open';
import Calculator from 'lucide-react-native/icons/calculator';
import Files from 'lucide-react-native/icons/files';
import Target from 'lucide-react-native/icons/target';
import {
  getCalculator,
  getCanvas,
  getDocuments,
  getGraph2D,
  getGraph3D,
  getImport,
  getLicences,
  getPractice,
  getReference,
  getSettings,
} from '../screens';

export const tabs = [
  {
    name: 'Documents',
    path: '',
    title: 'documents.title',
    icon: Files,
    getComponent: getDocuments,
  },
  {
    name: 'Calculator',
    path: 'calculator',
    title: 'calculator.title',
    icon: Calculator,
    getComponent: getCalculator,
  },
  {
    name: 'Reference',
    path: 'reference',
    title: 'reference.title',
    icon: BookOpen,
    getComponent: getReference,
  },
  {
    name: 'Practice',
    path: 'practice',
    title: 'practice.title',
    icon: Target,
    getComponent: getPractice,
  },
];

/** The screens that open above the tabs. */
export const screens = [
  {
    name: 'Canvas',
    path: 'documents/:documentId',
    getComponent: getCanvas,
    // A swipe from the edge pans the board.
    options: {gestureEnabled: false},
  },
  {
    name: 'Graph2D',
    path: 'documents/:documentId/graph2d/:itemId',
    title: 'graph.title2d',
    getComponent: getGraph2D,
    options: {gestureEnabled: false},
  },
  {
    name: 'Import',
    path: 'import',
    title: 'importScreen.title',
    getComponent: getImport,
  },
  {name: 'Settings', path: 'settings', getComponent: getSettings},
  {name: 'Licences', path: 'licences', getComponent: getLicences},
  {
    name: 'Graph3D',
    path: 'documents/:documentId/graph3d/:itemId',
    title: 'graph.title3d',
    getComponent: getGraph3D,
    options: {gestureEnabled: false, loadsSlowly: true},
  },
];

const pathsOf = (routes) =>
  Object.fromEntries(routes.map(({name, path}) => [name, path]));

export const linking = {
  prefixes: [],
  config: {
    initialRouteName: 'Tabs',
    screens: {Tabs: {screens: pathsOf(tabs)}, ...pathsOf(screens)},
  },
};
