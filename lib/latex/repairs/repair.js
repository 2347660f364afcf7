import {distinctMessages, message} from '../../work';
import {applyEdits, parseSyntax} from '../syntax';
import {DOUBTS} from './doubts';
import {RULES} from './rules';
import {oneForEachRow, siteFinder} from './sites';
import {withoutIdleBlanks} from './tidy';

const MAX_PASSES = 100;
/** The most characters that are read for one formula, over all its passes. */
const MAX_WORK = 500000;

const findRepairSites = siteFinder([...RULES, ...DOUBTS]);

const sitesFor = ({wholeRow}, sites) =>
  wholeRow && sites ? oneForEachRow(sites) : sites;

/** The work of the first rule that changes anything, or null. */
function mendOnce(source, sitesByRank, found) {
  for (let rank = 0; rank < RULES.length; rank++) {
    if (!sitesByRank[rank]) continue;
    const {mend, code, values} = RULES[rank];
    const sites = sitesFor(RULES[rank], sitesByRank[rank]);
    let edits = null;
    for (let at = 0; at < sites.length; at++) {
      const result = mend(sites[at], source, found);
      if (!result || result.length === 0) continue;
      (edits ??= []).push(result);
      if (code) found.repairs.push(message(code, values?.(sites[at])));
    }
    const mended = edits ? applyEdits(source, edits.flat()) : source;
    if (mended !== source) return mended;
  }
  return null;
}

function doubtsOf(source, sitesByRank) {
  const doubts = [];
  DOUBTS.forEach(({code, check}, at) => {
    sitesFor(DOUBTS[at], sitesByRank[RULES.length + at])?.forEach((site) => {
      const values = check(site, source);
      if (values) doubts.push(message(code, values));
    });
  });
  return doubts;
}

/**
 * Mends a formula until no rule has more to do, so that repairing the result
 * changes nothing. One that is past the limits comes back as it was.
 */
export function repairFormula(original) {
  const found = {repairs: [], labels: [], keys: []};
  let work = original.length;
  let latex = work > MAX_WORK ? original : withoutIdleBlanks(original);
  for (let pass = 0; pass < MAX_PASSES && work <= MAX_WORK; pass++) {
    const tree = parseSyntax(latex);
    if (tree.tooDeep) break;
    const sitesByRank = findRepairSites(tree);
    const mended = mendOnce(latex, sitesByRank, found);
    if (mended === null) {
      return {
        latex,
        repairs: distinctMessages(found.repairs),
        doubts: distinctMessages(doubtsOf(latex, sitesByRank)),
        label: found.labels.join(' ') || null,
        keys: found.keys,
      };
    }
    latex = mended;
    work += latex.length;
  }
  const doubts = [message('repairs.beyondRepair')];
  return {latex: original, repairs: [], doubts, label: null, keys: []};
}
