import {finish, isCancelled, runInSlices} from '../../lib/work';

function* sumUpTo(last) {
  let sum = 0;
  for (let term = 1; term <= last; term++) {
    sum += term;
    yield term / last;
  }
  return sum;
}

test('work gives the same result at once and in slices', async () => {
  expect(finish(sumUpTo(100))).toBe(5050);
  expect(await runInSlices(sumUpTo(100))).toBe(5050);
});

test('endless work reports progress, lets a timer cancel it and cleans up', async () => {
  const cleanUp = jest.fn();
  const onProgress = jest.fn();
  function* endless() {
    try {
      for (;;) yield 0.5;
    } finally {
      cleanUp();
    }
  }
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 0);

  const outcome = await runInSlices(endless(), {
    signal: controller.signal,
    onProgress,
  }).catch((error) => error);

  expect(isCancelled(outcome)).toBe(true);
  expect(onProgress).toHaveBeenCalledWith(0.5);
  expect(cleanUp).toHaveBeenCalledTimes(1);
});

test('a run of short jobs lets a timer through', async () => {
  let clock = Date.now();
  const now = jest.spyOn(Date, 'now').mockImplementation(() => clock);
  function* shortJob() {
    clock += 5;
    yield;
  }
  const events = [];
  setTimeout(() => events.push('timer'), 0);

  await Array.from({length: 10}).reduce(
    (earlier) => earlier.then(() => runInSlices(shortJob())),
    Promise.resolve(),
  );
  events.push('done');
  now.mockRestore();

  expect(events).toEqual(['timer', 'done']);
});
