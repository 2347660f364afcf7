export {Graph2D} from './Graph2D';
export {updateGraphs} from './snapshots';
export {graphName} from './name';
