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

function firstDraft(start, isNew, variables) {
  const {mode, style, functions, colors} = start;
  const ranges = isNew ? fittedRanges(start, variables) : rangesOf(start);
  return {
    mode,
    style,
    pages: {
      [mode]: {functions, colors: colors.slice(0, functions.length), ranges},
    },
  };
}

const spliced = (list, index, count, ...added) => [
  ...list.slice(0, index),
  ...added,
  ...list.slice(index + count),
];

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
    const {mode, style, pages} = draft;
    const {functions, colors, ranges} = pages[mode] ?? BLANK_PAGE;
    const changePage = (change) =>
      setDraft((last) => {
        const page = last.pages[mode] ?? BLANK_PAGE;
        return {
          ...last,
          pages: {...last.pages, [mode]: {...page, ...change(page)}},
        };
      });
    const replace = (field) => (index, value) =>
      changePage((page) => ({[field]: spliced(page[field], index, 1, value)}));
    const isWritten = Object.values(pages).some((page) =>
      page.functions.join('').trim(),
    );

    return {
      mode,
      isDirty: isNew
        ? isWritten
        : JSON.stringify(draft) !== JSON.stringify(first),
      graphIn: (box) => ({
        mode,
        style,
        functions,
        colors,
        ...(ranges ?? evenRanges(MODES[mode].reach, box)),
      }),
      change: (fields) => setDraft((last) => ({...last, ...fields})),
      setRanges: (chosen) => changePage(() => ({ranges: chosen})),
      resetRanges: () =>
        changePage(() => ({
          ranges: fittedRanges({mode, functions}, variables),
        })),
      setFunction: replace('functions'),
      setColor: replace('colors'),
      add: (
        latex,
        color = CURVE_COLORS.find((each) => !colors.includes(each)),
      ) =>
        changePage(
          (page) =>
            page.functions.length < MODES[mode].mostFunctions && {
              functions: [...page.functions, latex],
              colors: [...page.colors, color],
            },
        ),
      remove: (index) =>
        changePage((page) => ({
          functions: spliced(page.functions, index, 1),
          colors: spliced(page.colors, index, 1),
        })),
    };
  }, [draft, first, isNew, variables]);
}
