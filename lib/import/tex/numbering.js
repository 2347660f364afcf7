import {plainTextOf} from '../draft';

/** Adds one, and gives the number as it is shown, by the source's own \thesection if it has one. */
export function stepCounter(reader, name) {
  const {counters, macros} = reader.job;
  counters.step(name);
  const isRestyled = counters
    .lineage(name)
    .some((each) => macros.get(`\\the${each}`));
  return isRestyled
    ? plainTextOf(reader.runsOf(`\\the${name}`))
    : counters.shown(name);
}
