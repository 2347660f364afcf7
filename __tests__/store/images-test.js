import {linesOf, open, startWith, wait} from './helpers';

// All that the store knows of a kind of item is which files it uses.
jest.mock('../../lib/document/kinds', () => ({
  KINDS: {photo: {files: ({localUri}) => [localUri]}},
}));
jest.useFakeTimers();

const bytes = Uint8Array.of(255, 216, 255, 0);
const emptying = (document) => ({...document, items: []});

async function startWithPhoto() {
  const started = await startWith([]);
  const name = await started.store.addImage(started.id, {
    bytes,
    mime: 'image/jpeg',
  });
  const photo = {
    id: 'photo',
    kind: 'photo',
    y: 0,
    z: 0,
    payload: {localUri: name},
  };
  started.canvas.edit((document) => ({...document, items: [photo]}));
  await wait(1000);
  return {...started, name};
}

test('a file stays while it is used or undo can bring it back, and then goes', async () => {
  const {store, id, canvas, name} = await startWithPhoto();
  expect(name).toMatch(/\.jpg$/);
  await canvas.close();
  const again = await open(store, id);
  again.edit(emptying);
  await wait(1000);
  expect(await store.readImage(id, name)).toEqual(bytes);
  await again.close();
  expect(await store.readImage(id, name)).toBeNull();
});

test("a file stays while another tab's undo can bring it back", async () => {
  const {device, store, id, canvas, name} = await startWithPhoto();
  canvas.edit(emptying);
  await wait(1000);
  await (await open(await device.launch(), id)).close();
  expect(await store.readImage(id, name)).toEqual(bytes);
});

test("deleting a document removes its files, and not its duplicate's", async () => {
  const {device, store, id, name} = await startWithPhoto();
  const copyId = await store.duplicate(id, 'Copy');
  await store.remove(id);
  expect([...device.files.keys()].filter((path) => path.includes(id))).toEqual(
    [],
  );
  expect(await store.readImage(copyId, name)).toEqual(bytes);
});

test('a file stays while edits in the journal may use it', async () => {
  const {device, store, id, canvas, name} = await startWithPhoto();
  canvas.edit(emptying);
  device.journal.set(`journal/${id}.closed-tab.json`, '[]');
  await canvas.close();
  expect(await store.readImage(id, name)).toEqual(bytes);
});

describe.each([
  ['deleting', (store, id) => store.remove(id)],
  ['deleting all data', (store) => store.eraseAll()],
])('%s in another tab', (_, remove) => {
  test('leaves the images to edits that bring the document back', async () => {
    const {device, id, canvas, name} = await startWithPhoto();
    const other = await device.launch();
    canvas.edit((document) => ({...document, title: 'Still wanted'}));
    await remove(other, id);
    await wait(1000);
    const store = await device.restart();
    expect(linesOf(store)).toMatchObject([{title: 'Still wanted'}]);
    expect(await store.readImage(id, name)).toEqual(bytes);
  });

  test('takes the images once the open tab has heard of it', async () => {
    const {device, id} = await startWithPhoto();
    await remove(await device.launch(), id);
    await wait(0);
    expect([...device.files.keys()]).toEqual([]);
  });

  test('takes the images at the next start if that tab never hears', async () => {
    const {device, store, id} = await startWithPhoto();
    await open(await device.launch({isAsleep: true}), id);
    await remove(store, id);
    await device.restart();
    expect([...device.files.keys()]).toEqual([]);
  });
});

test('a duplicate that a crash cut short leaves no files', async () => {
  const {device, store, id} = await startWithPhoto();
  const before = new Map(device.files);
  device.killAfter(bytes.length);
  store.duplicate(id, 'Copy');
  await wait(0);
  expect(device.files.size).toBe(before.size + 1);
  await device.restart();
  expect(device.files).toEqual(before);
});

test('with storage full, an image or a duplicate is refused and leaves nothing', async () => {
  const {device, store, id, canvas} = await startWithPhoto();
  const before = new Map(device.files);
  device.isFull = true;
  await expect(
    store.addImage(id, {bytes, mime: 'image/png'}),
  ).rejects.toMatchObject({code: 'store.imageNotSaved'});
  await expect(store.duplicate(id, 'Copy')).rejects.toMatchObject({
    code: 'store.notDuplicated',
  });
  await canvas.close();
  expect(linesOf(store)).toHaveLength(1);
  expect(device.files).toEqual(before);
});

test('only JPEG and PNG are taken', async () => {
  const {store, id} = await startWith([]);
  await expect(
    store.addImage(id, {bytes, mime: 'image/gif'}),
  ).rejects.toMatchObject({code: 'store.imageUnreadable'});
});
