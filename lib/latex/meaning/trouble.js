/**
 * Thrown at the piece where reading stops. It never leaves `parseFormula`, and
 * is no Error, since a stack trace costs more than the reading does.
 */
export class Trouble {
  constructor({start, end}, displayOnly, cause) {
    this.range = {start, end};
    this.displayOnly = displayOnly;
    this.cause = cause;
  }
}

/** Well written, but with no value, or with more than one fair reading. A `cause` picks a message that says which. */
export const forDisplay = (piece, cause) => new Trouble(piece, true, cause);

/** Something is missing: a bracket, an operand or an argument. */
export const broken = (piece) => new Trouble(piece, false);
