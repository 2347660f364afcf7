import {withoutAliases} from '../aliases';
import {replaceNode} from '../syntax';
import * as braces from './braces';
import * as columns from './columns';
import * as commands from './commands';
import * as copying from './copying';
import * as fences from './fences';
import * as repetition from './repetition';
import * as scripts from './scripts';
import * as settings from './settings';
import * as tables from './tables';
import * as text from './text';
import * as tidy from './tidy';
import * as typed from './typed';
import * as words from './words';
import * as wrappers from './wrappers';

const standardSpelling = {
  on: ['root'],
  mend({node}, source) {
    const latex = withoutAliases(source);
    return latex !== source && replaceNode(node, latex);
  },
};

/**
 * A rule is `{on, mend, code, values, wholeRow}`. `mend(site, source, found)`
 * gives an edit, a list of edits or nothing. A rule with a `code` is shown to
 * the user; one without cannot change the meaning.
 *
 * A rule runs only when those above it find nothing, and relies on that.
 */
export const RULES = [
  copying.escapeCharacters,
  copying.doubledBackslashes,
  copying.htmlEntity,
  copying.comment,
  copying.strayPercent,
  copying.halvedRowBreak,
  copying.loneBackslash,
  copying.wordSigns,
  repetition.runaway,
  commands.accentedOperator,
  standardSpelling,
  wrappers.outerDelimiters,

  fences.bracedDelimiter,
  fences.markdownDelimiter,
  wrappers.strayDelimiter,
  braces.unclosedText,
  tables.unclosedEnvironment,
  braces.unclosedBrace,
  braces.strayBrace,
  tables.unopenedEnvironment,
  tables.unknownEnvironment,
  tables.environmentHead,
  columns.matrixColumns,
  tables.braceAcrossCells,
  wrappers.referenceKey,
  wrappers.plainTexNumber,
  wrappers.tag,
  fences.missingDelimiter,
  fences.leftWithoutRight,
  fences.rightWithoutLeft,

  copying.escapedSign,
  copying.escapedSubscript,
  copying.asteriskSubscript,
  copying.bareSpacing,
  copying.bareSetBraces,
  copying.numberSign,
  scripts.answerBlank,
  commands.textLetter,
  commands.gluedCommand,
  settings.brokenLength,
  settings.colorModel,
  braces.missingArgument,
  braces.bareArgument,
  text.unbracedText,
  text.onlyMathsInText,
  text.specialInText,
  text.mathsInTextBox,
  text.mathsInOverlap,

  wrappers.outerSpacing,
  tables.rowsWithoutTable,
  columns.wideCases,
  columns.arrayColumns,
  tables.strayRule,
  tables.bracketAfterBreak,
  wrappers.writtenNumber,
  wrappers.typedNumber,
  repetition.repeatedSpacing,
  scripts.raisedPrime,
  scripts.typedExponent,
  scripts.typedSubscript,
  scripts.typedRoot,
  scripts.doubleScript,
  scripts.scatteredPrimes,
  words.operatorName,
  words.bareFunctionName,
  typed.largeOperator,
  typed.logarithmBase,
  typed.letterAsTimes,
  typed.plusMinus,
  typed.mixedNumber,
  words.typedRelation,
  scripts.limitsWithoutOperator,
  fences.midAsBar,
  tidy.joinedDigits,
  tidy.spacedTokens,
  tidy.looseBlanks,
];
