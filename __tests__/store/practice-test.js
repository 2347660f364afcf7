import {createDevice} from './device';

const STATS = {streak: 1, best: 4, score: 90};
const ATTEMPT = {taskId: '2-0', answerLatex: 'x+1', correct: true};

let device;
let store;
beforeEach(async () => {
  device = createDevice();
  store = await device.launch();
  await store.practice.load();
  await Promise.all([
    store.practice.setLevel(2),
    store.practice.setPlace(2, {number: 0, status: 'solved'}),
    store.practice.addAttempt(ATTEMPT),
    store.practice.changeStats(() => STATS),
  ]);
});

async function restarted() {
  const {practice} = await device.restart();
  await practice.load();
  return {stats: practice.stats.get(), ...practice.progress.get()};
}

test('the figures, the place and the attempts survive a restart', async () => {
  expect(await restarted()).toEqual({
    stats: STATS,
    level: 2,
    places: {2: {number: 0, status: 'solved'}},
    attempts: [{...ATTEMPT, id: expect.any(String), at: expect.any(String)}],
  });
  expect(JSON.parse(device.preferences.get('practice'))).toEqual(STATS);
});

test('damaged figures start again, and cost no attempts', async () => {
  device.preferences.set('practice', '{"streak":');
  expect(await restarted()).toMatchObject({
    stats: {streak: 0, best: 0, score: 0},
    attempts: [ATTEMPT],
  });
});

test('full storage is reported', async () => {
  device.isFull = true;
  await expect(store.practice.addAttempt(ATTEMPT)).rejects.toMatchObject({
    code: 'practice.notSaved',
  });
});

test('deleting all data leaves a fresh install', async () => {
  await store.eraseAll();
  expect(store.practice.stats.get()).toEqual({streak: 0, best: 0, score: 0});
  expect(store.practice.progress.get()).toEqual({
    level: 1,
    places: {},
    attempts: [],
  });
  expect([...device.files.keys(), ...device.preferences.keys()]).toEqual([]);
});
