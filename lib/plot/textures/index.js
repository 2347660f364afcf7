export {paintTexture} from './paint';
export {TEXTURES} from './patterns';
