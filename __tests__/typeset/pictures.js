import {markBounds} from '../../lib/typeset';

export const RED = '#c80036';

export const textOf = (marks) =>
  marks.map((mark) => mark.char ?? mark.text ?? '').join('');

export const textOfLines = ({marks, lines}) =>
  lines.map(({top, bottom}) =>
    textOf(marks.filter(({y}) => y > top && y <= bottom)),
  );

export const markOf = ({marks}, char) =>
  marks.find((mark) => mark.char === char);

/** How far any ink reaches past the picture's edges. */
export const overflowOf = (picture) =>
  picture.marks
    .map(markBounds)
    .reduce(
      (most, {x, y, width, height}) =>
        Math.max(
          most,
          -x,
          -y,
          x + width - picture.width,
          y + height - picture.height,
        ),
      0,
    );
