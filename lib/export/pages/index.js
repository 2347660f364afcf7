export {paginate, POINTS_PER_UNIT} from './layout';
export {pagePicture} from './picture';
