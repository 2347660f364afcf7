import fc from 'fast-check';
import {moveItems, removeItems} from '../../lib/document';
import {
  adding,
  documentOf,
  linesOf,
  open,
  rewriting,
  startWith,
  wait,
} from './helpers';

jest.useFakeTimers();

describe('autosave', () => {
  test('stores an edit within a second, even while edits keep coming', async () => {
    const {canvas, reopen} = await startWith([]);
    for (let count = 0; count < 10; count++) {
      canvas.edit(adding(`x_${count}`));
      await wait(100);
    }
    expect((await reopen()).formulas()).toContain('x_0');
  });

  test('stores at once when the app is left', async () => {
    const {device, store, canvas, reopen} = await startWith(['a']);
    canvas.edit(adding('b'));
    await store.leave();
    expect(device.journal.size).toBe(0);
    expect((await reopen()).formulas()).toEqual(['a', 'b']);
  });

  test('a reload at any moment after an edit loses nothing and doubles nothing', async () => {
    for (let ticks = 0; ticks < 120; ticks++) {
      const {device, store, canvas, reopen} = await startWith(['a']);
      const pass = async (count) => {
        for (let tick = 0; tick < count; tick++) await null;
      };
      canvas.edit(rewriting(0, 'b'));
      store.flush();
      await pass(ticks % 30);
      canvas.edit(rewriting(0, 'c'));
      canvas.edit(adding('d'));
      store.leave();
      await pass(Math.floor(ticks / 30) * 20);
      expect((await reopen()).formulas()).toEqual(['c', 'd']);
      expect(device.journal.size).toBe(0);
    }
  });

  test('text in any script comes back as it was, from ASCII files', async () => {
    const title = 'Ñandú 数学 🙂 \u2028 \ud800 "\n';
    const {device, canvas, reopen} = await startWith(['\\text{é}']);
    canvas.edit((document) => ({...document, title}));
    await wait(1000);
    expect([...device.files.values()].join('')).toMatch(/^[\n -~]+$/);
    expect((await reopen()).document().title).toBe(title);
  });

  test('panning stores the viewport alone, outside undo', async () => {
    const {device, canvas, reopen, pathOf} = await startWith(['a']);
    const before = new Map(device.files);
    canvas.saveViewport({x: 3, y: -40, zoom: 2});
    await wait(1000);
    const changed = [...device.files].filter(
      ([path, text]) => before.get(path) !== text,
    );
    expect(changed).toEqual([
      [
        pathOf('viewport.json'),
        '{"canvasZoom":2,"canvasOffsetX":3,"canvasOffsetY":-40}',
      ],
    ]);
    expect(canvas.state.get().canUndo).toBe(false);
    expect((await reopen()).viewport()).toEqual({x: 3, y: -40, zoom: 2});
  });

  test('screens share one history, and an undo is stored', async () => {
    const {store, id, canvas, reopen} = await startWith(['a']);
    await store.update(id, adding('b'));
    canvas.edit(rewriting(1, 'c'), {undoable: false});
    canvas.undo();
    expect(canvas.formulas()).toEqual(['a']);
    canvas.redo();
    expect(canvas.formulas()).toEqual(['a', 'c']);
    canvas.undo();
    await wait(1000);
    expect((await reopen()).formulas()).toEqual(['a']);
  });
});

describe('with storage full', () => {
  test('a lasting problem is shown, and the last good copy opens', async () => {
    const {device, store, canvas, reopen} = await startWith(['a', 'b', 'c']);
    device.isFull = true;
    canvas.edit(adding('d'));
    await wait(2000);
    expect(store.saveProblem.get().code).toBe('store.notSaved');
    await wait(60000);
    expect(store.saveProblem.get().code).toBe('store.notSaved');
    expect(canvas.formulas()).toHaveLength(4);
    expect((await reopen()).formulas()).toEqual(['a', 'b', 'c']);
  });

  test('the save is retried, also after its screen has closed', async () => {
    const {device, store, id, canvas, reopen} = await startWith(['a']);
    device.isFull = true;
    canvas.edit(adding('b'));
    await canvas.close();
    device.isFull = false;
    await wait(5000);
    expect(store.saveProblem.get()).toBeNull();
    expect(store.opened(id)).toBeUndefined();
    expect((await reopen()).formulas()).toEqual(['a', 'b']);
  });

  test('a new document is listed and opens, and is stored once there is room', async () => {
    const {device, store} = await startWith([]);
    const document = documentOf('Imported', ['x']);
    device.isFull = true;
    await store.create(document);
    await store.load();
    expect(linesOf(store).map(({title}) => title)).toContain('Imported');
    expect((await open(store, document.id)).formulas()).toEqual(['x']);
    device.isFull = false;
    await store.flush();
    expect(
      (await open(await device.restart(), document.id)).formulas(),
    ).toEqual(['x']);
  });

  test('deleting the unsaved document ends the problem and the retries', async () => {
    const {device, store, id, canvas} = await startWith(['a']);
    device.isFull = true;
    canvas.edit(adding('b'));
    await canvas.close();
    await store.remove(id);
    device.isFull = false;
    await wait(10000);
    expect(store.saveProblem.get()).toBeNull();
    expect(device.files.size).toBe(0);
  });
});

describe('a write cut short', () => {
  test('at any byte leaves the last good version', async () => {
    const {device, store, canvas, reopen, pathOf} = await startWith(['a']);
    canvas.edit(adding('b'));
    await store.flush();
    const whole = device.files.get(pathOf('document-b.json'));
    for (let length = 0; length <= whole.length; length++) {
      device.files.set(pathOf('document-b.json'), whole.slice(0, length));
      expect((await reopen()).formulas()).toEqual(
        length < whole.length ? ['a'] : ['a', 'b'],
      );
    }
  });

  const firstId = (document) => document.items.slice(0, 1).map(({id}) => id);
  const ACTIONS = {
    add: (canvas) => canvas.edit(adding('x')),
    move: (canvas) =>
      canvas.edit((document) =>
        moveItems(document, firstId(document), {x: 7, y: 9}),
      ),
    remove: (canvas) =>
      canvas.edit((document) => removeItems(document, firstId(document))),
    undo: (canvas) => canvas.undo(),
    pan: (canvas) => canvas.saveViewport({x: 1, y: 2, zoom: 1}),
  };
  const steps = fc.array(
    fc.tuple(fc.constantFrom(...Object.keys(ACTIONS)), fc.nat(700)),
    {
      minLength: 6,
      maxLength: 12,
    },
  );

  test('loses no more than the last second, in 1,000 runs of edits', () =>
    fc.assert(
      fc.asyncProperty(steps, fc.nat(4000), async (run, bytes) => {
        const {device, id, canvas} = await startWith(['a', 'b']);
        const states = [{at: -Infinity, items: canvas.document().items}];
        device.killAfter(bytes);
        for (const [action, pause] of run) {
          if (device.killedAt) break;
          ACTIONS[action](canvas);
          states.push({at: Date.now(), items: canvas.document().items});
          await wait(pause);
        }
        const end = device.killedAt ?? Date.now();
        const oldestAllowed = states.findLastIndex(({at}) => at <= end - 1000);

        const store = await device.restart();
        const {items} = (await open(store, id)).document();
        expect(
          states.slice(oldestAllowed).map((state) => state.items),
        ).toContainEqual(items);
        expect(linesOf(store)).toMatchObject([
          {itemCount: items.length, problem: null},
        ]);
      }),
      {seed: 1, numRuns: 1000},
    ));
});
