import {fromBrowserFile} from './pickers';

// By WheelEvent.deltaMode: pixels, lines, pages.
const PIXELS_PER_UNIT = [1, 16, 400];

const isField = (element) =>
  element.matches?.('input, textarea, [contenteditable]') ?? false;

const placeOf = ({target}) => ({
  inDialog: document.querySelector('[aria-modal]') !== null,
  inField: isField(target),
  onSlider: target.role === 'slider',
});

function pointIn(view, event) {
  const {left, top} = view.getBoundingClientRect();
  return {x: event.clientX - left, y: event.clientY - top};
}

function describeWheel(event, view) {
  const unit = PIXELS_PER_UNIT[event.deltaMode];
  const isSideways = event.shiftKey && event.deltaX === 0;
  return {
    ...pointIn(view, event),
    deltaX: (isSideways ? event.deltaY : event.deltaX) * unit,
    deltaY: isSideways ? 0 : event.deltaY * unit,
    // Browsers report a pinch on a trackpad as the wheel with Ctrl.
    zooming: event.ctrlKey || event.metaKey,
  };
}

function describeRightClick(event, view) {
  event.preventDefault();
  // A finger's long press fires this too, and is the gesture handler's affair.
  return event.pointerType === 'touch' ? null : pointIn(view, event);
}

function describeKey(event) {
  if (event.isComposing || !event.key) return null;
  // Windows reports AltGr, which types \ and { on many keyboards, as Ctrl+Alt.
  const isTyping = event.getModifierState('AltGraph');
  return {
    key: event.key,
    command: (event.ctrlKey || event.metaKey) && !isTyping,
    shift: event.shiftKey,
    alt: event.altKey && !isTyping,
    ...placeOf(event),
  };
}

const describePaste = (event) => ({
  text: event.clipboardData.getData('text/plain'),
  ...placeOf(event),
});

function describeDrop({dataTransfer}) {
  const [file] = dataTransfer.files;
  return file ? fromBrowserFile(file) : null;
}

// `mayDecline`: a listener consumes the event only by returning true.
const KINDS = {
  wheel: {type: 'wheel', describe: describeWheel},
  contextMenu: {
    type: 'contextmenu',
    describe: describeRightClick,
  },
  key: {type: 'keydown', describe: describeKey, mayDecline: true},
  paste: {type: 'paste', describe: describePaste, mayDecline: true},
  drop: {type: 'drop', describe: describeDrop},
  unload: {type: 'beforeunload', describe: () => ({})},
};

/** Offers each event to its listeners, the latest first, until one consumes it. */
function createChannel({type, describe, mayDecline}) {
  let listeners = [];

  function offer(event, {listener, viewRef}) {
    if (viewRef && !viewRef.current?.contains(event.target)) return false;
    const description = describe(event, viewRef?.current);
    return (
      description !== null && (listener(description) === true || !mayDecline)
    );
  }

  function dispatch(event) {
    if (!listeners.some((entry) => offer(event, entry))) return;
    event.preventDefault();
    event.stopPropagation();
  }

  return (entry) => {
    listeners = [entry, ...listeners];
    // Captured, because react-native-web's text fields stop keys from bubbling.
    window.addEventListener(type, dispatch, {capture: true, passive: false});
    return () => {
      listeners = listeners.filter((other) => other !== entry);
      if (listeners.length === 0)
        window.removeEventListener(type, dispatch, {capture: true});
    };
  };
}

const channels = Object.fromEntries(
  Object.entries(KINDS).map(([kind, row]) => [kind, createChannel(row)]),
);

// Left alone, a browser replaces the app with any file that is dropped on it.
['dragover', 'drop'].forEach((type) =>
  window.addEventListener(type, (event) => {
    if (event.dataTransfer.types.includes('Files')) event.preventDefault();
  }),
);

const shiftKey = {current: false};
window.addEventListener(
  'pointerdown',
  (event) => {
    shiftKey.current = event.shiftKey || event.ctrlKey || event.metaKey;
  },
  {capture: true},
);

export const input = {
  listen: (kind, listener, viewRef) => channels[kind]({listener, viewRef}),
  shiftKey,
};
