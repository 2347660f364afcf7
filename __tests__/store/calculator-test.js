import {createDevice} from './device';

const add = (store, input) => store.calculator.add({input, result: input});

async function inputsIn({calculator}) {
  await calculator.load();
  return calculator.state.get().history.map(({input}) => input);
}

let device;
let store;
beforeEach(async () => {
  device = createDevice();
  store = await device.launch();
  await add(store, 'first');
});

test('the last 200 calculations and the memory survive a restart', async () => {
  const inputs = Array.from({length: 205}, (_, at) => String(at));
  await Promise.all(inputs.map((input) => add(store, input)));
  await store.calculator.setMemory({result: '7'});
  const restarted = await device.restart();
  expect(await inputsIn(restarted)).toEqual(inputs.slice(5).reverse());
  expect(restarted.calculator.state.get().memory).toEqual({result: '7'});
});

test('a save that is cut short costs only its own calculation', async () => {
  device.killAfter(30);
  add(store, 'second');
  await new Promise(setImmediate);
  expect(await inputsIn(await device.restart())).toEqual(['first']);
});

test('what full storage refused is saved with the next calculation', async () => {
  device.isFull = true;
  await expect(add(store, 'second')).rejects.toMatchObject({
    code: 'calculator.notSaved',
  });
  device.isFull = false;
  await add(store, 'third');
  expect(await inputsIn(await device.restart())).toEqual([
    'third',
    'second',
    'first',
  ]);
});

test('two tabs add to one history', async () => {
  await add(await device.launch({isAsleep: true}), 'second');
  await add(store, 'third');
  expect(await inputsIn(store)).toEqual(['third', 'second', 'first']);
});

test('deleting all data deletes the history', async () => {
  await store.eraseAll();
  expect(store.calculator.state.get().history).toEqual([]);
  expect([...device.files.keys()]).toEqual([]);
});
