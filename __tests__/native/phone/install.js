// Fakes the native half of each phone library. Their JavaScript runs for real.
import {NativeModules} from 'react-native';
import {ReactNativeFs, disk} from './disk';
import {HtmlToPdf, RNShare, outputs} from './outputs';
import {ImagePicker, RNDocumentPicker, choices} from './pickers';
import {
  RNCAsyncStorage,
  RNCClipboard,
  RNCNetInfo,
  RNCWebViewModule,
  system,
} from './system';

Object.entries({
  HtmlToPdf,
  ImagePicker,
  RNCAsyncStorage,
  RNCClipboard,
  RNCNetInfo,
  RNCWebViewModule,
  RNDocumentPicker,
  RNShare,
  ReactNativeFs,
}).forEach(([name, value]) =>
  Object.defineProperty(NativeModules, name, {value}),
);

jest.mock('react-native-view-shot', () => jest.requireActual('./outputs'));
jest.mock('react-native/Libraries/Modal/Modal', () => ({
  default: jest.requireActual('./Modal').Modal,
}));

beforeEach(() =>
  [disk, choices, outputs, system].forEach((part) => part.reset()),
);
