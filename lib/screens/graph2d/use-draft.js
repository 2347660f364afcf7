import {useMemo, useState} from 'react';
import {
  CURVE_COLORS,
  MODES,
  createGraph,
  evenRanges,
  fittedRanges,
  rangesOf,
} from '../../plot';

const BLANK_PAGE = {functions: [], colors: [], ranges: null};

export const isWritten = (latex) => latex.trim() !== '';

export function withoutBlanks(page) {
  const {functions, colors} = page;
  if (functions.every(isWritten)) return page;
  return {
    ...page,
    functions: functions.filter(isWritten),
    colors: colors.filter((color, at) => isWritten(functions[at])),
  };
}

function firstDraft(start, isNew, variables) {
  const {mode, style, functions} = start;
  const colors = start.colors.slice(0, functions.length);
  const ranges = isNew ? fittedRanges(start, variables) : rangesOf(start);
  return {
    mode,
    style,
    pages: {[mode]: {functions, colors, ranges}},
    typedIndex: null,
  };
}

function editsOf({mode, functions}, variables, setDraft) {
  const change = (fields) => setDraft((last) => ({...last, ...fields}));
  const changePage = (changesTo) =>
    setDraft((last) => {
      const page = last.pages[mode] ?? BLANK_PAGE;
      return {
        ...last,
        pages: {...last.pages, [mode]: {...page, ...changesTo(page)}},
      };
    });
  const replace = (field, index, value) =>
    changePage((page) => ({
      [field]: page[field].map((last, at) => (at === index ? value : last)),
    }));

  const add = (latex, color) =>
    changePage((page) => {
      if (page.functions.length === MODES[mode].mostFunctions) return page;
      const unused = CURVE_COLORS.find((each) => !page.colors.includes(each));
      return {
        functions: [...page.functions, latex],
        colors: [...page.colors, color ?? unused],
      };
    });

  function finishTyping() {
    changePage(withoutBlanks);
    change({typedIndex: null});
  }

  return {
    add,
    finishTyping,
    startTyping: (typedIndex) => change({typedIndex}),
    startNew() {
      add('');
      change({typedIndex: functions.length});
    },
    remove(index) {
      replace('functions', index, '');
      finishTyping();
    },
    setMode(chosen) {
      finishTyping();
      change({mode: chosen});
    },
    setStyle: (style) => change({style}),
    setFunction: (index, latex) => replace('functions', index, latex),
    setColor: (index, color) => replace('colors', index, color),
    setRanges: (ranges) => changePage(() => ({ranges})),
    resetRanges: () =>
      changePage(() => ({ranges: fittedRanges({mode, functions}, variables)})),
  };
}

const contentOf = ({typedIndex, ...content}) => JSON.stringify(content);

/**
 * The graph being edited. Each mode keeps a page of its own functions and ranges.
 * Ranges that no one has chosen follow the shape of the box that they are shown in.
 */
export function useDraft(start, isNew, variables) {
  const [first] = useState(() =>
    firstDraft(start ?? createGraph(), isNew, variables),
  );
  const [draft, setDraft] = useState(first);

  return useMemo(() => {
    const {mode, style, pages, typedIndex} = draft;
    const {functions, colors, ranges} = pages[mode] ?? BLANK_PAGE;
    return {
      mode,
      typedIndex,
      isDirty:
        (isNew || contentOf(draft) !== contentOf(first)) &&
        Object.values(pages).some((page) => page.functions.some(isWritten)),
      graphIn: (box) => ({
        mode,
        style,
        functions,
        colors,
        ...(ranges ?? evenRanges(MODES[mode].reach, box)),
      }),
      ...editsOf({mode, functions}, variables, setDraft),
    };
  }, [draft, first, isNew, variables]);
}
