import {SHEET} from '../../document';
import {useBack, useKeys} from '../../services';

const ZOOM_STEP = 1.25;
const SCROLL_STEP = 48;
const PAGE_SHARE = 0.8;

const ARROWS = {
  arrowleft: {x: -1, y: 0},
  arrowright: {x: 1, y: 0},
  arrowup: {x: 0, y: -1},
  arrowdown: {x: 0, y: 1},
};

const arrowKeys = (prefix, step, action) =>
  Object.fromEntries(
    Object.entries(ARROWS).map(([key, {x, y}]) => [
      prefix + key,
      () => action({x: x * step, y: y * step}),
    ]),
  );

function boardKeys({session, viewport, commands, drawing}) {
  const scrollDown = (y) => () => viewport.scrollBy({x: 0, y});
  const page = PAGE_SHARE * viewport.size.height;
  return {
    escape: drawing.mode && drawing.stepBack,
    'command+z': session.undo,
    'command+shift+z': session.redo,
    'command+y': session.redo,
    'command+a': commands.selectAll,
    'command+0': viewport.fit,
    'command+=': () => viewport.zoomBy(ZOOM_STEP),
    'command++': () => viewport.zoomBy(ZOOM_STEP),
    'command+-': () => viewport.zoomBy(1 / ZOOM_STEP),
    pageup: scrollDown(-page),
    pagedown: scrollDown(page),
    home: scrollDown(-Infinity),
    end: scrollDown(Infinity),
    ...arrowKeys('', SCROLL_STEP, viewport.scrollBy),
  };
}

const selectionKeys = ({commands}) => ({
  escape: commands.deselect,
  delete: commands.remove,
  backspace: commands.remove,
  'command+d': commands.duplicate,
  ...arrowKeys('', 1, commands.nudge),
  ...arrowKeys('shift+', SHEET.grid, commands.nudge),
});

/** Android's Back and a hardware keyboard. Tab and Enter belong to the focused item. */
export function useShortcuts(canvas, isEnabled) {
  useBack(canvas.commands.deselect, isEnabled && canvas.selection.isGroup);
  useKeys(({key, command, shift, alt, inField, inDialog, onSlider}) => {
    if (inField || inDialog || alt) return false;
    if (onSlider && !command && key !== 'Escape') return false;
    const chord = [command && 'command', shift && 'shift', key.toLowerCase()]
      .filter(Boolean)
      .join('+');
    const hasSelection = canvas.selection.ids.length > 0;
    const action =
      (hasSelection && selectionKeys(canvas)[chord]) ||
      boardKeys(canvas)[chord];
    action?.();
    return Boolean(action);
  }, isEnabled);
}
