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
