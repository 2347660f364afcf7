import {languages} from '../../lib/app/languages';
import {SHEETS, createSearch} from '../../lib/reference';

const translator = (language) => (code) =>
  code.split('.').reduce((texts, key) => texts[key], languages[language]);
const searches = {
  en: createSearch(translator('en')),
  es: createSearch(translator('es')),
};
const idsFound = (language, query) =>
  searches[language](query).map(({id}) => id);

test.each([
  ['en', 'KINETIC ener', 'kineticEnergy'],
  ['en', 'energy kinetic', 'kineticEnergy'],
  ['en', "ohm's law", 'ohm'],
  ['en', 'ohms', 'ohm'],
  ['en', 'pendulum', 'pendulum'],
  ['en', 'cosine rule', 'lawOfCosines'],
  ['en', 'F = ma', 'secondLaw'],
  ['en', 'a² − b²', 'differenceOfSquares'],
  ['en', 'b^2-4ac', 'quadraticFormula'],
  ['en', 'mgh', 'potentialEnergy'],
  ['es', 'energia cinetica', 'kineticEnergy'],
  ['es', 'PÉNDULO', 'pendulum'],
  ['es', 'pitagoras', 'pythagoras'],
])('in %s, "%s" finds %s first', (language, query, id) => {
  expect(idsFound(language, query)[0]).toBe(id);
});

test.each([
  [['λ', 'lambda', '\\lambda'], 'waveSpeed'],
  [['v_0', 'v0', 'v₀', 'v_{0}', 'v'], 'acceleratedDistance'],
  [['ε', 'epsilon', 'ε₀'], 'gauss'],
  [['Δt', 'delta'], 'impulse'],
  [['∫', 'ln'], 'lnIntegral'],
  [['voltage', 'electricity'], 'ohm'],
])('%j each find %s', (queries, id) => {
  queries.forEach((query) => {
    expect(idsFound('en', query)).toContain(id);
    expect(idsFound('en', query)).not.toContain('squareOfSum');
  });
});

test.each(['zebra', '\\', '{', '^', '[a-z]+', '😀'])(
  '"%s" finds nothing',
  (query) => {
    expect(idsFound('en', query)).toEqual([]);
  },
);

test.each(['en', 'es'])(
  'every formula is found by its name in %s',
  (language) => {
    const missed = SHEETS.flatMap(({entries}) => entries).filter(
      ({id, label}) =>
        !idsFound(language, translator(language)(label)).includes(id),
    );
    expect(missed).toEqual([]);
  },
);
