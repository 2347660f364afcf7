import fc from 'fast-check';
import {moveItems, removeItems, renameDocument} from '../../lib/document';
import {adding, linesOf, open, rewriting, startWith, wait} from './helpers';

jest.useFakeTimers();

const movingFirst = (document) =>
  moveItems(document, [document.items[0].id], {x: 50, y: 0});
const removingFirst = (document) =>
  removeItems(document, [document.items[0].id]);
const defining = (name, latex) => (document) => ({
  ...document,
  variables: {...document.variables, [name]: latex},
});

async function twoTabs(formulas, options) {
  const first = await startWith(formulas);
  const otherStore = await first.device.launch(options);
  return {...first, otherStore, other: await open(otherStore, first.id)};
}

describe('a stale tab', () => {
  test('that pans overwrites nothing', async () => {
    const {canvas, other, reopen} = await twoTabs(['a'], {isAsleep: true});
    canvas.edit(adding('b'));
    canvas.edit(adding('c'));
    await wait(1000);
    other.saveViewport({x: 9, y: 9, zoom: 1});
    await wait(2000);
    expect((await reopen()).formulas()).toEqual(['a', 'b', 'c']);
  });

  test.each([
    ['both add', adding('c'), adding('d'), ['a', 'b', 'c', 'd']],
    ['each rewrites its own', rewriting(0, 'c'), rewriting(1, 'd'), ['c', 'd']],
    ['both rewrite one', rewriting(0, 'c'), rewriting(0, 'd'), ['b', 'c', 'd']],
    ['both write the same', rewriting(0, 'c'), rewriting(0, 'c'), ['b', 'c']],
    ['it moves what was rewritten', rewriting(0, 'c'), movingFirst, ['b', 'c']],
    [
      'it deletes what was rewritten',
      rewriting(0, 'c'),
      removingFirst,
      ['b', 'c'],
    ],
    [
      'it rewrites what was deleted',
      removingFirst,
      rewriting(0, 'c'),
      ['b', 'c'],
    ],
    ['it moves what was deleted', removingFirst, movingFirst, ['b']],
    ['it deletes something else', adding('c'), removingFirst, ['b', 'c']],
  ])('merges when %s', async (name, newer, stale, expected) => {
    const {canvas, other, reopen} = await twoTabs(['a', 'b'], {isAsleep: true});
    canvas.edit(newer);
    await wait(1000);
    other.edit(stale);
    await wait(1000);
    expect(other.formulas().sort()).toEqual(expected);
    expect((await reopen()).formulas().sort()).toEqual(expected);
  });

  test('keeps the newer title and variables, and cannot undo them', async () => {
    const {canvas, other, reopen} = await twoTabs([], {isAsleep: true});
    canvas.edit((document) => renameDocument(document, 'Optics'));
    canvas.edit(defining('n', '1.5'));
    await wait(1000);
    other.edit(defining('f', '20'));
    await wait(1000);
    other.undo();
    await wait(1000);
    expect((await reopen()).document()).toMatchObject({
      title: 'Optics',
      variables: {n: '1.5', f: '20'},
    });
  });

  test('that edits a deleted document brings it back', async () => {
    const {store, id, other, reopen} = await twoTabs(['a'], {isAsleep: true});
    await store.remove(id);
    other.edit(adding('b'));
    await wait(1000);
    expect((await reopen()).formulas()).toEqual(['a', 'b']);
  });

  test('does not write over a newer format', async () => {
    const {device, store, canvas, pathOf} = await startWith(['a']);
    device.files.set(
      pathOf('document-b.json'),
      '{"format":2,"sequence":2,"stamp":"next",\n"pages":[]}',
    );
    const before = new Map(device.files);
    canvas.edit(adding('b'));
    await wait(1000);
    expect(store.saveProblem.get().code).toBe('store.savedByNewer');
    expect(device.files).toEqual(before);
  });
});

describe('tabs side by side', () => {
  test('end up the same after editing at one moment', async () => {
    const {canvas, other} = await twoTabs(['a']);
    canvas.edit(adding('b'));
    other.edit(adding('c'));
    await wait(1000);
    expect(canvas.formulas()).toEqual(['a', 'b', 'c']);
    expect(other.formulas()).toEqual(['a', 'b', 'c']);
  });

  test('lose and double nothing, in 300 runs of adding, moving and hiding', () => {
    const steps = fc.array(
      fc.tuple(
        fc.nat(1),
        fc.constantFrom('add', 'move', 'leave', 'resume'),
        fc.nat(400),
      ),
      {minLength: 5, maxLength: 20},
    );
    return fc.assert(
      fc.asyncProperty(steps, fc.boolean(), async (run, isAsleep) => {
        const tabs = await twoTabs(['a'], {isAsleep});
        const added = ['a'];
        for (const [at, [tab, action, pause]] of run.entries()) {
          const store = [tabs.store, tabs.otherStore][tab];
          const canvas = [tabs.canvas, tabs.other][tab];
          if (action === 'add') {
            added.push(`x_{${at}}`);
            canvas.edit(adding(added.at(-1)));
          } else if (action === 'move') canvas.edit(movingFirst);
          else store[action]();
          if (pause > 100) await wait(pause);
        }
        await wait(1000);
        expect((await tabs.reopen()).formulas().sort()).toEqual(added.sort());
      }),
      {seed: 1, numRuns: 300},
    );
  });

  test("follow each other's renaming, Settings and deleting", async () => {
    const {store, id, otherStore, other} = await twoTabs(['a']);
    await store.rename(id, 'Optics');
    await store.changeSettings({decimals: 3});
    await wait(0);
    expect(linesOf(otherStore)).toMatchObject([{title: 'Optics'}]);
    expect(otherStore.settings.get().decimals).toBe(3);
    await store.remove(id);
    await wait(0);
    expect(linesOf(otherStore)).toEqual([]);
    expect(other.problem()).toBe('store.missing');
  });
});
