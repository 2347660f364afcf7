import {isBareFormula} from '../bare-maths';

const FIRST_DOLLARS = /^([^$]{1,2000})(\$\$?)(\s[^$]*)/;
const STARTS_WITH_WORDS =
  /^[\s.,;]*(?:\p{L}{2,}[,:]? \p{L}{2}|\p{L}{4,}[\s,:])/u;

/** A paste that starts inside a formula would have its words and its maths swapped. */
export function withFormulaOpened(text) {
  const [, head, dollars, between] = FIRST_DOLLARS.exec(text) ?? [];
  const isCut =
    head &&
    // As in 5$ or 5 $, a price.
    /[\\^_=}]/.test(head) &&
    (dollars === '$$' || !/(?:\s|\\|(?:^|[^\d^_])[\d.,]+)$/.test(head)) &&
    STARTS_WITH_WORDS.test(between) &&
    !/[\\^_=]/.test(between) &&
    isBareFormula(head.trim());
  return isCut ? dollars + text : text;
}
