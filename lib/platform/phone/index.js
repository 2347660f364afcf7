import {Backstage, capturePng} from './Backstage';
import {
  clipboard,
  connectivity,
  input,
  openSettings,
  preferences,
  tabs,
  textureImage,
  watchBack,
  watchForeground,
} from './device';
import {makePdf, share} from './exporting';
import {files} from './files';
import {PageView} from './PageView';
import {pickImage, pickTextFile} from './pickers';

export const phonePlatform = {
  files,
  journal: files,
  tabs,
  preferences,
  language: new Intl.DateTimeFormat().resolvedOptions().locale,
  watchBack,
  watchForeground,
  connectivity,
  clipboard,
  input,
  pickTextFile,
  pickImage,
  openSettings,
  share,
  sharesByDownload: false,
  makePdf,
  capturePng,
  PageView,
  textureImage,
  Backstage,
};
