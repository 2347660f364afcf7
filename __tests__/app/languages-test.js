import {readFileSync, readdirSync} from 'node:fs';
import path from 'node:path';

import {languages} from '../../lib/app/languages';

const LIB = path.join(__dirname, '../../lib');
const PLURAL_ENDING = /_(zero|one|two|few|many|other)$/;

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flatten(value, `${prefix}${key}.`),
  );

const blanksIn = (text) => [...new Set(text.match(/(?<={{)\w+/g))].sort();

const blanksByKey = (language) =>
  Object.fromEntries(
    flatten(language).map(([key, text]) => [key, blanksIn(text)]),
  );

const source = readdirSync(LIB, {recursive: true})
  .filter((file) => file.endsWith('.js') && !file.includes('generated'))
  .map((file) => readFileSync(path.join(LIB, file), 'utf8'))
  .join('\n');

const files = Object.keys(languages.en).join('|');
const found = (pattern) => [...new Set(source.match(new RegExp(pattern, 'g')))];
const wholeCodes = found(
  `(?<=')(${files})\\.[\\w.-]+(?=')|(?<=\\b(t|message|Refusal)\\(')\\w+\\.[\\w.-]+(?=')`,
);
const codeStarts = found(`(?<=\`)(${files})\\.[\\w.-]*(?=\\$)`);

test('the search finds the codes in the source', () => {
  expect(wholeCodes).toEqual(
    expect.arrayContaining([
      'common.cancelled',
      'documents.title',
      'store.damaged',
    ]),
  );
});

describe.each(Object.entries(languages))('%s', (name, language) => {
  const keys = flatten(language).map(([key]) => key.replace(PLURAL_ENDING, ''));

  test('has every code in the source', () => {
    expect(wholeCodes.filter((code) => !keys.includes(code))).toEqual([]);
  });

  test('has every family of codes that the source puts together', () => {
    expect(
      codeStarts.filter((start) => !keys.some((key) => key.startsWith(start))),
    ).toEqual([]);
  });

  test('has the same messages as English, with the same blanks', () => {
    expect(blanksByKey(language)).toEqual(blanksByKey(languages.en));
  });

  test('lists each of its files', () => {
    const onDisk = readdirSync(path.join(LIB, 'app/languages', name)).filter(
      (file) => file.endsWith('.json'),
    );
    expect(
      Object.keys(language)
        .map((file) => `${file}.json`)
        .sort(),
    ).toEqual(onDisk.sort());
  });
});
