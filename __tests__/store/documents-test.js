import {readFileSync} from 'node:fs';
import path from 'node:path';
import {itemPicture} from '../../lib/document';
import {KINDS} from '../../lib/document/kinds';
import {createDevice} from './device';
import {adding, documentOf, linesOf, open, startWith, wait} from './helpers';

jest.useFakeTimers();

describe('the list', () => {
  test('starts empty', async () => {
    const store = await createDevice().launch();
    expect(store.list.get()).toEqual({status: 'ready', documents: []});
  });

  test('follows duplicate, rename and delete, newest first', async () => {
    const {device, store, id} = await startWith(['a']);
    const titles = (from) => linesOf(from).map(({title}) => title);
    await wait(1000);
    const copyId = await store.duplicate(id, 'Copy');
    expect(titles(store)).toEqual(['Copy', 'Algebra']);
    await wait(1000);
    await store.rename(id, 'Optics');
    expect(titles(store)).toEqual(['Optics', 'Copy']);
    await store.remove(id);

    const restarted = await device.restart();
    expect(titles(restarted)).toEqual(['Copy']);
    expect((await open(restarted, copyId)).formulas()).toEqual(['a']);
  });

  test('of 500 documents reads one small file for each', async () => {
    const {device, store} = await startWith([]);
    for (let count = 1; count < 500; count++)
      await store.create(documentOf(`Week ${count}`, ['x']));
    const reads = jest.spyOn(device.files, 'get');
    expect(linesOf(await device.restart())).toHaveLength(500);
    expect(reads.mock.calls.map(([file]) => path.basename(file))).toEqual(
      Array(500).fill('summary.json'),
    );
  });

  test('holds only the top of a document of 5,000 items', async () => {
    const {device, store, canvas, reopen, pathOf} = await startWith(['x']);
    const [model] = canvas.document().items;
    const items = Array.from({length: 5000}, (_, z) => ({
      ...model,
      id: `item${z}`,
      z,
      y: (5000 - z) * 60,
    }));
    canvas.edit((document) => ({...document, items}));
    await wait(1000);
    expect(linesOf(store)[0]).toMatchObject({
      itemCount: 5000,
      items: items.slice(-8),
    });
    expect(device.files.get(pathOf('summary.json')).length).toBeLessThan(4000);
    expect((await reopen()).document().items).toEqual(items);
  });

  test('makes a cut summary again', async () => {
    const {device, pathOf} = await startWith(['a']);
    const summary = device.files.get(pathOf('summary.json'));
    device.files.set(pathOf('summary.json'), summary.slice(0, 40));
    expect(linesOf(await device.restart())).toMatchObject([
      {title: 'Algebra', problem: null},
    ]);
    expect(device.files.get(pathOf('summary.json'))).toBe(summary);
  });
});

describe('a document that cannot be opened', () => {
  test.each([
    [
      'one changed character',
      (text) => text.replace('x+1', 'x-1'),
      'store.damaged',
    ],
    ['nothing in it', () => '', 'store.damaged'],
    ['zeros', (text) => '\0'.repeat(text.length), 'store.damaged'],
    ['other JSON', () => '{"format":1}', 'store.damaged'],
    [
      'a newer format',
      (text) => text.replace('"format":1', '"format":2'),
      'store.newer',
    ],
    ['a newer layout', () => '{"pages":[],"format":2}', 'store.newer'],
  ])(
    'with %s is reported and kept, and the others open',
    async (name, spoil, code) => {
      const {device, store, id, pathOf} = await startWith(['x+1']);
      const other = documentOf('Optics', ['n']);
      await store.create(other);
      const spoiled = spoil(device.files.get(pathOf('document-a.json')));
      device.files.set(pathOf('document-a.json'), spoiled);

      const restarted = await device.restart();
      expect((await open(restarted, id)).problem()).toBe(code);
      await expect(restarted.rename(id, 'Mine')).rejects.toMatchObject({code});
      expect(linesOf(restarted).find((line) => line.id === id)).toMatchObject({
        title: 'Algebra',
        problem: {code},
      });
      expect((await open(restarted, other.id)).formulas()).toEqual(['n']);
      expect(device.files.get(pathOf('document-a.json'))).toBe(spoiled);
    },
  );

  test.each(['unknown', '../journal', ''])(
    'at the address "%s" is missing',
    async (id) => {
      const store = await createDevice().launch();
      expect((await open(store, id)).problem()).toBe('store.missing');
      expect(linesOf(store)).toEqual([]);
    },
  );

  test.each([[['b']], [['a', 'b']]])(
    'is stored again if slots %j are damaged while it is open',
    async (slots) => {
      const {device, store, canvas, reopen, pathOf} = await startWith(['a']);
      canvas.edit(adding('b'));
      await store.flush();
      slots.forEach((slot) =>
        device.files.set(pathOf(`document-${slot}.json`), ''),
      );
      await canvas.close();
      expect((await reopen()).formulas()).toEqual(['a', 'b']);
    },
  );
});

describe('a document stored in format 1', () => {
  const text = readFileSync(
    path.join(__dirname, 'fixtures/format-1.json'),
    'utf8',
  );
  const {document, items} = JSON.parse(text);

  test('opens whole, and every item draws', async () => {
    const device = createDevice();
    device.files.set(`documents/${document.id}/document-a.json`, text);
    const store = await device.launch();
    expect(linesOf(store)).toMatchObject([
      {title: 'Ecuación cuadrática', problem: null},
    ]);
    const opened = (await open(store, document.id)).document();
    expect(opened).toEqual({...document, items});
    opened.items.map(itemPicture).forEach(({marks, errors}) => {
      expect(marks).not.toEqual([]);
      expect(errors).toEqual([]);
    });
  });

  test('holds every kind of item', () => {
    expect(new Set(items.map(({kind}) => kind))).toEqual(
      new Set(Object.keys(KINDS)),
    );
  });
});

describe('Settings', () => {
  const INITIAL = {
    angleUnit: 'rad',
    decimals: 6,
    locale: null,
    aiEnabled: true,
  };

  test('survive a restart', async () => {
    const device = createDevice();
    await (
      await device.launch()
    ).changeSettings({angleUnit: 'deg', locale: 'es'});
    expect((await device.restart()).settings.get()).toEqual({
      ...INITIAL,
      angleUnit: 'deg',
      locale: 'es',
    });
  });

  test.each([
    ['{"angle', INITIAL],
    ['{"decimals":99,"aiEnabled":false}', {...INITIAL, aiEnabled: false}],
  ])('stored as %s keep what is valid', async (text, expected) => {
    const device = createDevice();
    device.preferences.set('settings', text);
    expect((await device.launch()).settings.get()).toEqual(expected);
  });

  test('deleting all data leaves a fresh install, pending saves included', async () => {
    const {device, store, canvas} = await startWith(['a']);
    await store.changeSettings({decimals: 3});
    canvas.edit(adding('b'));
    canvas.saveViewport({x: 1, y: 1, zoom: 1});
    await store.eraseAll();
    await wait(5000);
    expect([...device.files, ...device.journal, ...device.preferences]).toEqual(
      [],
    );
    expect(linesOf(store)).toEqual([]);
    expect(store.settings.get()).toEqual(INITIAL);
  });
});
