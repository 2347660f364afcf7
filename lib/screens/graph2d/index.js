export {Graph2D} from './Graph2D';
export {hasStaleGraphs, updateGraphs} from './snapshots';
export {graphName} from './name';
