/**
 * Thrown at the piece where reading stops. It never leaves `parseFormula`, and
 * is no Error, since a stack trace costs more than the reading does.
 */
export class Trouble {
  constructor({start, end}, displayOnly) {
    this.range = {start, end};
    this.displayOnly = displayOnly;
  }
}

/** Well written, but with no value, or with more than one fair reading. */
export const forDisplay = (piece) => new Trouble(piece, true);

/** Something is missing: a bracket, an operand or an argument. */
export const broken = (piece) => new Trouble(piece, false);
