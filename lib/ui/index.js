export {Button} from './controls/Button';
export {Checkbox} from './controls/Checkbox';
export {Chip} from './controls/Chip';
export {Icon} from './controls/Icon';
export {IconButton} from './controls/IconButton';
export {Label} from './controls/Label';
export {Segmented} from './controls/Segmented';
export {Switch} from './controls/Switch';
export {LatexField, TextField} from './controls/TextField';
export {Toolbar} from './controls/Toolbar';
export {Touchable} from './controls/Touchable';
export {EmptyState} from './feedback/EmptyState';
export {ErrorBoundary} from './feedback/ErrorBoundary';
export {errorText, toastError} from './feedback/errors';
export {Notice} from './feedback/Notice';
export {Progress} from './feedback/Progress';
export {Card} from './layout/Card';
export {Header} from './layout/Header';
export {Paper} from './layout/Paper';
export {Screen, TAB_EDGES} from './layout/Screen';
export {useIsSideways, useIsWide, useLayoutSize} from './layout/sizes';
export {MathField} from './maths/field/MathField';
export {KeyGrid} from './maths/keyboard/KeyGrid';
export {
  KEYS,
  digitKey,
  functionKey,
  inverseKey,
  templateKey,
} from './maths/keyboard/keys';
export {MathKeyboard} from './maths/keyboard/MathKeyboard';
export {LatexLine} from './maths/LatexLine';
export {MathInput} from './maths/MathInput';
export {MathSheet} from './maths/MathSheet';
export {useEditorState, useMathEditor} from './maths/use-math-editor';
export {confirmDiscard, useGoBack, useLeaveGuard} from './navigation';
export {Dialog} from './overlays/Dialog';
export {Menu} from './overlays/Menu';
export {MenuButton} from './overlays/MenuButton';
export {PromptHost} from './overlays/PromptHost';
export {confirm, toast} from './overlays/prompts';
export {RenameDialog} from './overlays/RenameDialog';
export {Sheet} from './overlays/Sheet';
export {Formula} from './pictures/Formula';
export {Marks, PictureView} from './pictures/PictureView';
export {Prose} from './pictures/Prose';
export {TARGET, colors, radius, shadows, space, textStyles} from './theme';
export {useSettled} from './use-settled';
