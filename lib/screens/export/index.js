export {ExportSheet} from './ExportSheet';
