export {paginate, POINTS_PER_UNIT} from './layout';
export {drawPage, pagePicture} from './picture';
