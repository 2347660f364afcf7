import ChartSpline from 'lucide-react-native/icons/chart-spline';
import ImageIcon from 'lucide-react-native/icons/image';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Sigma from 'lucide-react-native/icons/sigma';
import Type from 'lucide-react-native/icons/type';

/** The toolbar. Each `start` gets the `canvas` that Workspace makes. */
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
    icon: ImageIcon,
    label: 'drawing.image',
    name: 'drawing.addImage',
    start: ({images}) => images.add(),
  },
  {
    icon: PencilLine,
    label: 'drawing.draw',
    name: 'drawing.draw',
    start: ({editing}) => editing.add('shape'),
  },
  {
    icon: ChartSpline,
    label: 'graph.short',
    name: 'graph.add',
    start: ({chooseGraph}) => chooseGraph(),
  },
];
