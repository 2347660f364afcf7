import {runTask} from '../../lib/solver';
import {answerOf, rows} from './answers';

const variables = Object.fromEntries(rows`
  d → 5\,\mathrm{km}
  t → 30\,\mathrm{min}
  T → 2\,\text{h}
  v → d/t
  u → 60\,\text{km/h}
  w → 3\,\frac{\mathrm{m}}{\mathrm{s}}
  h → 3\,\mathrm{m}
  l → 20\,\mathrm{cm}
  m → 2\,\mathrm{kg}
  R → 2\,\mathrm{k}\Omega
  I → 3\,\mathrm{mA}
  V → 9\,\mathrm{V}
  C → 5\,\mu\mathrm{F}
  s → 10\,\mathrm{ms}
`);

test.each(rows`
  d/t → 0.1667 km/min
  vt → 5 km
  d+uT → 125 km
  ut → 1800 km·min/h
  h/l → 0.15 m/cm
  RC → 10 kΩ·µF
  \frac1{RC} → 0.1 kΩ^-1·µF^-1
  \frac12mw^2 → 9
  V-IR → 3
  l^2 → 400
  \frac{d}{t/60} → 10
  e^{-s/(RC)} → 0.3679
  v+w → mixed-units
  h^2+hl → mixed-units
  e^{-s/t} → mixed-units
  \sqrt{hl} → mixed-units
`)('with units in the table, %s is %s', (latex, shown) => {
  const {text, status} = runTask('evaluate', latex, {decimals: 4, variables});
  expect(text ?? status).toBe(shown);
});

test.each(rows`
  d/T → 2.5\,\mathrm{km}/\mathrm{h}
  RC → 10\,\mathrm{k}\Omega\cdot\mu\mathrm{F}
`)('the unit of %s reads back', (latex, answer) => {
  expect(answerOf('evaluate', latex, {variables})).toBe(answer);
});
