export {Graph3D} from './Graph3D';
export {updateScene} from './update-scene';
