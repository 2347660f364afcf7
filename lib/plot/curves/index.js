import {findBreaks} from '../../algebra';
import {levelLines, sampleField} from '../fields/contours';
import {sampleCurve} from './sample';

/** Work that gives the unbroken pieces of y = fn(x) in a frame. */
export const explicitCurve = (fn, frame) =>
  sampleCurve(
    fn.realAt,
    frame,
    findBreaks(fn.expression, fn.compile, frame.xMin, frame.xMax),
  );

/** The same for fn(x, y) = 0, found on a grid of this `cell` size. */
export function* implicitCurve(fn, frame, cell) {
  return levelLines(yield* sampleField(fn, frame, cell), 0).lines;
}
