import {clipboard, connectivity, watchForeground} from './device';
import {capturePng, makePdf, share} from './exporting';
import {files} from './files';
import {input} from './input';
import {journal, preferences} from './local-storage';
import {PageView} from './PageView';
import {pickImage, pickTextFile} from './pickers';
import {textureImage} from './surface';
import {tabs} from './tabs';

export const browserPlatform = {
  files,
  journal,
  tabs,
  preferences,
  language: navigator.language,
  watchForeground,
  connectivity,
  clipboard,
  input,
  pickTextFile,
  pickImage,
  share,
  sharesByDownload: true,
  makePdf,
  capturePng,
  textureImage,
  PageView,
};
