export {fileName} from './file-name';
export {writeHtmlPages} from './html-pages';
export {pagePicture, paginate} from './pages';
export {writePdf} from './pdf';
export {drawBoard, PNG_SCALES, pngSize, writeBoardSvg} from './png';
export {writeSvg} from './svg';
export {writeTex} from './tex';
export {packTex} from './tex/archive';
export {scriptName, writeMatlab} from './matlab';
