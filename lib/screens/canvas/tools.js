import ChartSpline from 'lucide-react-native/icons/chart-spline';
import Sigma from 'lucide-react-native/icons/sigma';
import Type from 'lucide-react-native/icons/type';

/** The toolbar. Each `start` gets the canvas: {session, selection, viewport, editing}. */
export const TOOLS = [
  {
    icon: Sigma,
    label: 'canvas.formula',
    name: 'canvas.addFormula',
    start: ({editing}) => editing.add('formula'),
  },
  {
    icon: Type,
    label: 'canvas.text',
    name: 'canvas.addText',
    start: ({editing}) => editing.add('text'),
  },
  {
    icon: ChartSpline,
    label: 'graph.short',
    name: 'graph.add',
    start: ({chooseGraph}) => chooseGraph(),
  },
];
