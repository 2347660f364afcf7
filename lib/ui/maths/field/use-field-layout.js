import {useMemo, useState} from 'react';
import {geometryOf} from '../../../editor';
import {typesetFormula} from '../../../typeset';

const SMALLEST_SCALE = 0.6;
const MARGIN = 8;
// How far a line of plain letters and brackets reaches, in ems.
const ASCENT = 0.75;
const DESCENT = 0.25;

// Unlike `clamp`, it gives the least when the bounds cross, as they do for a formula that fits.
const scrollWithin = (value, least, most) =>
  Math.max(least, Math.min(most, value));

/** The scroll along one axis that is nearest to `wanted` and shows the caret. */
const revealing = (wanted, view, start, length) =>
  scrollWithin(wanted, start + length + 2 * MARGIN - view, start - 2 * MARGIN);

/** How far below the middle a picture sits, so that typing b or y leaves its baseline still. */
function steadying({height, baseline}, fontSize) {
  const above = Math.max(0, ASCENT * fontSize - baseline);
  const below = Math.max(0, DESCENT * fontSize - (height - baseline));
  return (above - below) / 2;
}

/**
 * The formula wrapped to its frame, and `view`: the part of it that shows. The
 * view follows the caret, unless it was scrolled since the caret last moved.
 */
export function useFieldLayout(state, frame, fontSize) {
  const {latex, root, caret} = state;
  const maxWidth = frame.width - 2 * MARGIN;
  const picture = useMemo(
    () =>
      typesetFormula(latex || '\\mathstrut', {
        fontSize,
        maxWidth,
        minScale: SMALLEST_SCALE,
        boxes: true,
      }),
    [latex, fontSize, maxWidth],
  );
  const geometry = useMemo(
    () => geometryOf(root, picture, fontSize),
    [root, picture, fontSize],
  );
  const caretBox = useMemo(() => geometry.caretAt(caret), [geometry, caret]);

  const height = picture.height + 2 * MARGIN;
  const excess = {x: picture.width - maxWidth, y: height - frame.height};
  const bounded = ({x, y}) => ({
    x: scrollWithin(x, -MARGIN, excess.x - MARGIN),
    y: excess.y > 0 ? scrollWithin(y, -MARGIN, excess.y - MARGIN) : -MARGIN,
  });

  const [scroll, setScroll] = useState({x: -MARGIN, y: -MARGIN});
  const {x, y} = bounded(
    scroll.awayFrom === caret
      ? scroll
      : {
          x: revealing(scroll.x, frame.width, caretBox.x, 0),
          y: revealing(scroll.y, frame.height, caretBox.y, caretBox.height),
        },
  );
  if (x !== scroll.x || y !== scroll.y) setScroll({...scroll, x, y});

  return {
    picture,
    geometry,
    caretBox,
    height,
    excess,
    view: {
      ...frame,
      x,
      y: y + Math.min(0, excess.y / 2) - steadying(picture, fontSize),
    },
    scrollBy: (step) =>
      setScroll((last) => ({
        x: last.x + step.x,
        y: last.y + step.y,
        awayFrom: caret,
      })),
  };
}
