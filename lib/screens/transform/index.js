export {TransformSheet} from './TransformSheet';
