import {useEffect, useLayoutEffect, useRef} from 'react';
import {usePlatform} from './context';

// The mouse and the hardware keyboard. On a phone none of these ever fires.

function useInput(kind, handler, {enabled = true, viewRef}) {
  const {input} = usePlatform();
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  useEffect(
    () =>
      enabled
        ? input.listen(kind, (event) => latest.current(event), viewRef)
        : undefined,
    [input, kind, enabled, viewRef],
  );
}

/** Hears `{x, y, deltaX, deltaY, zooming}` over a view. */
export const useWheel = (viewRef, handler) =>
  useInput('wheel', handler, {viewRef});

/** Hears `{x, y}` of a right click on a view. */
export const useContextMenu = (viewRef, handler) =>
  useInput('contextMenu', handler, {viewRef});

/** Hears `{key, command, shift, alt, inField, inDialog}`. Return true to consume the key. */
export const useKeys = (handler, enabled) =>
  useInput('key', handler, {enabled});

/** Hears `{text, inField}`. Return true to consume the paste. */
export const usePaste = (handler, enabled) =>
  useInput('paste', handler, {enabled});

/** Hears a file that is dropped on the window. */
export const useDrop = (handler, enabled) =>
  useInput('drop', handler, {enabled});

/** While enabled, the browser asks before it closes or reloads the page. */
export const useLeaveWarning = (enabled) =>
  useInput('unload', () => true, {enabled: Boolean(enabled)});

/** A ref that tells whether Shift, Ctrl or ⌘ was down at the last press. */
export const useShiftKey = () => usePlatform().input.shiftKey;
