import {modifiedText} from '../../lib/screens/documents/dates';
import {unusedTitle} from '../../lib/screens/documents/titles';

const asCopy = (title) => `${title} copy`;
const LONGEST = 'a'.repeat(120);

test.each([
  [[], 'Untitled', undefined, 'Untitled'],
  [['Untitled', 'Untitled 2'], 'Untitled', undefined, 'Untitled 3'],
  [['Waves'], 'Waves', asCopy, 'Waves copy'],
  [['Waves', 'Waves copy'], 'Waves', asCopy, 'Waves copy 2'],
  [[LONGEST], LONGEST, asCopy, `${'a'.repeat(115)} copy`],
])('an unused title beside %j', (taken, title, name, expected) => {
  const documents = taken.map((each) => ({title: each}));
  expect(unusedTitle(documents, title, name)).toBe(expected);
});

test.each([
  ['2027-03-01T14:05', 'documents.today 14:05'],
  ['2027-02-28T23:59', 'documents.yesterday'],
  ['2027-01-04T09:00', '4 Jan'],
  ['2026-03-01T09:00', '1 Mar 2026'],
])('on 1 March 2027, %s reads %s', (updatedAt, expected) => {
  const t = (code, values = {}) => [code, ...Object.values(values)].join(' ');
  const now = new Date('2027-03-01T18:00');
  expect(modifiedText(updatedAt, {t, language: 'en-GB'}, now)).toBe(expected);
});
