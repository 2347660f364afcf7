// Counters and switches.
import {each} from '../../rows';
import {stepCounter} from '../numbering';

function setSwitch({switches}, name, isOn) {
  if (isOn) switches.add(name);
  else switches.delete(name);
}

export const commands = {
  ...each('setboolean setbool settoggle', ({scanner, job}) =>
    setSwitch(job, scanner.name(), scanner.name() === 'true'),
  ),
  ...each('toggletrue togglefalse booltrue boolfalse', ({scanner, job}, name) =>
    setSwitch(job, scanner.name(), name.endsWith('true')),
  ),
  newcounter({scanner, job}) {
    const name = scanner.name();
    job.counters.set(name, 0);
    scanner.skip('[');
  },
  setcounter: ({scanner, job: {counters}}) =>
    counters.set(scanner.name(), counters.evaluate(scanner.name())),
  addtocounter({scanner, job: {counters}}) {
    const name = scanner.name();
    counters.set(
      name,
      counters.value(name) + counters.evaluate(scanner.name()),
    );
  },
  ...each('stepcounter refstepcounter', (reader) => {
    reader.job.currentNumber = stepCounter(reader, reader.scanner.name());
  }),
  ...each('numberwithin counterwithin', ({scanner, job}) =>
    job.counters.numberWithin(scanner.name(), scanner.name()),
  ),
};
