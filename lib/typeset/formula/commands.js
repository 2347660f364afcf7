// The commands that can't be judged or wrapped apart from their neighbours.
import {commandSet} from '../../latex';

export const INFIXES = commandSet('over atop choose brace brack');
export const LIMIT_CONTROLS = commandSet('limits nolimits');
export const TABLE_RULES = commandSet('hline hdashline');
export const ROW_ENDS = commandSet('\\ cr');
export const CLOSERS = new Set(['}', '\\right', '\\end']);

/** These act on what is beside them. */
export const SWITCHES = commandSet(`displaystyle textstyle scriptstyle
  scriptscriptstyle rm sf tt bf it cal color tiny scriptsize footnotesize small
  normalsize large Large LARGE huge Huge not tag notag nonumber newline`);

/** An empty argument of these is a slot to fill, never a trick of spacing. */
export const TAKES_SLOTS = commandSet(
  'frac dfrac tfrac cfrac binom dbinom tbinom sqrt',
);

/** These place a lone character by its own metrics, which a wrapper would hide. */
export const READS_CHARACTER =
  commandSet(`acute bar breve check dot ddot grave hat
  mathring tilde vec widecheck widehat widetilde overrightarrow overleftarrow
  mathrm mathit mathbf mathsf mathtt mathcal mathscr mathfrak mathbb mathnormal
  boldsymbol bm mathop overset underset stackrel cancel bcancel xcancel`);
