import {algebra} from './topics/algebra';
import {calculus} from './topics/calculus';
import {electricity} from './topics/electricity';
import {mechanics} from './topics/mechanics';
import {optics} from './topics/optics';
import {trigonometry} from './topics/trigonometry';

const TOPICS_BY_SUBJECT = {
  maths: {algebra, trigonometry, calculus},
  physics: {mechanics, electricity, optics},
};

export const SUBJECTS = Object.entries(TOPICS_BY_SUBJECT).map(
  ([id, topics]) => ({id, topics: Object.keys(topics)}),
);

const sheetOf = (topic, {id, meanings, formulas}) => ({
  id,
  topic,
  title: `sheets.titles.${id}`,
  entries: Object.entries(formulas).map(([name, formula]) => ({
    ...formula,
    id: name,
    label: `sheets.formulas.${name}`,
    meanings: {...meanings, ...formula.meanings},
  })),
});

/**
 * The cheat sheets. A `title` or `label` is a message's code, and an entry's
 * `when` is the condition that it holds under. A sheet says what its letters
 * mean, and a formula only where it differs.
 */
export const SHEETS = Object.values(TOPICS_BY_SUBJECT)
  .flatMap(Object.entries)
  .flatMap(([topic, sheets]) => sheets.map((sheet) => sheetOf(topic, sheet)));
