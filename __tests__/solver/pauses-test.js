import {taskWork} from '../../lib/solver';
import {rows} from './answers';

// Cancel can reach a task only where it pauses.
test.each(rows`
  matrix → \begin{pmatrix}a&b&c\\p&q&r\\u&v&w\end{pmatrix}^{-1} → 9
  matrix → \det\begin{pmatrix}1&2&3\\4&5&6\\7&8&10\end{pmatrix} → 3
  evaluate → \begin{pmatrix}1&2&3\\4&5&6\\7&8&10\end{pmatrix}^4 → 6
  solve → 2^x=x^2 → 100
  solve → \sin x=0.3,0<x<20 → 100
  integral → \int\frac{\sin^5x}{(\cos^7x+2)\cos x}dx → 25
  evaluate → \int_0^1\sum_{n=1}^\infty\frac{x}{n^2}dx → 500
  ode → y'=e^{x^2} → 20
  evaluate → \int_0^1\int_0^x xy\,dy\,dx → 14
`)('%s of %s pauses at least %s times', (task, latex, least) => {
  expect([...taskWork(task, latex)].length).toBeGreaterThanOrEqual(
    Number(least),
  );
});
