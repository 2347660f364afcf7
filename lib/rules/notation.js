// Reads the library's rows, which docs/rules.md describes.
import {TOPICS} from './library';

const DIRECTIVE = /^(each|back|reverses|verbatim)\b/;

function readRow(id, row, tier) {
  const [identity, ...clauses] = row.split('; ');
  const [pattern, arrow, replacement] = identity.split(/ ([→⇄]) /);
  const wordsAfter = (directive) =>
    clauses
      .filter((clause) => clause.startsWith(`${directive} `))
      .map((clause) => clause.slice(directive.length + 1));
  return {
    id,
    tier,
    pattern,
    replacement,
    conditions: clauses.filter((clause) => !DIRECTIVE.test(clause)),
    repeated: wordsAfter('each'),
    reverses: wordsAfter('reverses')[0],
    isVerbatim: clauses.includes('verbatim'),
    backId: arrow === '⇄' ? (wordsAfter('back')[0] ?? id) : null,
  };
}

const reversed = (rule) => ({
  ...rule,
  id: rule.backId,
  pattern: rule.replacement,
  replacement: rule.pattern,
  repeated: [],
  isReversed: true,
});

const ROWS = TOPICS.flatMap(Object.entries).flatMap(([tier, rows]) =>
  Object.entries(rows).map(([id, row]) => readRow(id, row, tier)),
);

export const RULES = ROWS.filter((row) => !row.reverses);

/** Every rule, once for each way that it may be read. */
export const READINGS = ROWS.flatMap((rule) =>
  rule.backId ? [rule, reversed(rule)] : [rule],
);
