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

const scrollDown = (viewport, y) => () => viewport.scrollBy({x: 0, y});

const zoomKeys = ({viewport}) => ({
  'command+0': viewport.fit,
  'command+=': () => viewport.zoomBy(ZOOM_STEP),
  'command++': () => viewport.zoomBy(ZOOM_STEP),
  'command+shift++': () => viewport.zoomBy(ZOOM_STEP),
  'command+-': () => viewport.zoomBy(1 / ZOOM_STEP),
});

function viewKeys({viewport}) {
  const page = PAGE_SHARE * viewport.size.height;
  return {
    ...zoomKeys({viewport}),
    pageup: scrollDown(viewport, -page),
    pagedown: scrollDown(viewport, page),
  };
}

const boardKeys = ({session, viewport, commands, drawing}) => ({
  escape: drawing.mode && drawing.stepBack,
  'command+z': session.undo,
  'command+shift+z': session.redo,
  'command+y': session.redo,
  'command+a': commands.selectAll,
  home: scrollDown(viewport, -Infinity),
  end: scrollDown(viewport, Infinity),
  ...arrowKeys('', SCROLL_STEP, viewport.scrollBy),
});

const selectionKeys = ({commands}) => ({
  escape: commands.deselect,
  delete: commands.remove,
  backspace: commands.remove,
  'command+d': commands.duplicate,
  ...arrowKeys('', 1, commands.nudge),
  ...arrowKeys('shift+', SHEET.grid, commands.nudge),
});

/** An open editor keeps the keys that edit or move a caret. */
function keysOf(canvas) {
  if (canvas.editing.target) return viewKeys(canvas);
  return {
    ...viewKeys(canvas),
    ...boardKeys(canvas),
    ...(canvas.selection.ids.length > 0 && selectionKeys(canvas)),
  };
}

/** Android's Back and a hardware keyboard. Tab and Enter belong to the focused item. */
export function useShortcuts(canvas, isEnabled) {
  useBack(canvas.commands.deselect, isEnabled && canvas.selection.isGroup);
  useKeys(({key, command, shift, alt, inField, inDialog, onSlider}) => {
    if (inDialog || alt) return false;
    if (onSlider && !command && key !== 'Escape') return false;
    const chord = [command && 'command', shift && 'shift', key.toLowerCase()]
      .filter(Boolean)
      .join('+');
    const action = (inField ? zoomKeys(canvas) : keysOf(canvas))[chord];
    action?.();
    return Boolean(action);
  }, isEnabled);
}
