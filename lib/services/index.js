export {ServicesProvider} from './ServicesProvider';
export {useBack} from './back';
export {useCalculatorRecord} from './calculator';
export {OnlineService} from './OnlineService';
export {useOnlineService, usePlatform, useStore} from './context';
export {useDocument, useDocumentList, useSaveState} from './documents';
export {useImageUri, useImageUris} from './images';
export {
  useContextMenu,
  useDrop,
  useKeys,
  useLeaveWarning,
  usePaste,
  useShiftKey,
  useWheel,
} from './input';
export {useOnline} from './connectivity';
export {usePracticeRecord} from './practice';
export {useStayAwake} from './stay-awake';
export {useSettings} from './settings';
export {useWork} from './work';
export {useComputed} from './computed';
