export {ColorPicker} from './colors/ColorPicker';
export {PALETTE, colorName, readableOn} from './colors/palette';
export {Button} from './controls/Button';
export {Checkbox} from './controls/Checkbox';
export {Chip} from './controls/Chip';
export {Icon} from './controls/Icon';
export {IconButton} from './controls/IconButton';
export {Label} from './controls/Label';
export {ListRow} from './controls/ListRow';
export {Segmented} from './controls/Segmented';
export {Slider} from './controls/Slider';
export {Stepper} from './controls/Stepper';
export {Switch} from './controls/Switch';
export {LatexField, TextField} from './controls/TextField';
export {TOOL_WIDTH, Toolbar} from './controls/Toolbar';
export {Touchable} from './controls/Touchable';
export {EmptyState} from './feedback/EmptyState';
export {ErrorBoundary} from './feedback/ErrorBoundary';
export {errorText, toastError} from './feedback/errors';
export {FloatingProgress} from './feedback/FloatingProgress';
export {Message} from './feedback/Message';
export {Notice} from './feedback/Notice';
export {PartBoundary} from './feedback/PartBoundary';
export {Progress} from './feedback/Progress';
export {UnopenedDocument} from './feedback/UnopenedDocument';
export {Card} from './layout/Card';
export {Header} from './layout/Header';
export {Paper} from './layout/Paper';
export {Screen, TAB_EDGES} from './layout/Screen';
export {
  useIsBroad,
  useIsNarrow,
  useIsRoomy,
  useIsSideways,
  useIsWide,
  useLayoutSize,
} from './layout/sizes';
export {MathField} from './maths/field/MathField';
export {KeyGrid} from './maths/keyboard/KeyGrid';
export {KEYS, digitKeys, functionKey, inverseKey} from './maths/keyboard/keys';
export {MathKeyboard} from './maths/keyboard/MathKeyboard';
export {LatexLine} from './maths/LatexLine';
export {MathInput} from './maths/MathInput';
export {MathSheet} from './maths/MathSheet';
export {useEditorState, useMathEditor} from './maths/use-math-editor';
export {confirmDiscard, useGoBack, useLeaveGuard} from './navigation';
export {Menu} from './overlays/Menu';
export {MenuButton} from './overlays/MenuButton';
export {PromptHost} from './overlays/PromptHost';
export {confirm, toast} from './overlays/prompts';
export {RenameDialog} from './overlays/RenameDialog';
export {Sheet} from './overlays/Sheet';
export {Formula} from './pictures/Formula';
export {LargePicture} from './pictures/LargePicture';
export {Marks, PictureView} from './pictures/PictureView';
export {Prose} from './pictures/Prose';
export {spokenFormula} from './speech/formula';
export {spokenProse} from './speech/prose';
export {TARGET, colors, radius, shadows, space, textStyles} from './theme';
export {useDeferredMount} from './use-deferred-mount';
export {usePhotoPicker} from './use-photo-picker';
export {useSettled} from './use-settled';
export {useStableCallback} from './use-stable-callback';
