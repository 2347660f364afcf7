import {act, renderHook} from '@testing-library/react-native';
import {createDocument, renameDocument} from '../../lib/document';
import {phonePlatform} from '../../lib/platform/phone';
import {
  ServicesProvider,
  useDocument,
  useSaveState,
  useStore,
  useWork,
} from '../../lib/services';
import {wait} from './helpers';
import {DOCUMENTS, disk, moveApp} from './phone';

jest.useFakeTimers();

const wrapper = ({children}) => (
  <ServicesProvider platform={phonePlatform}>{children}</ServicesProvider>
);

describe('an open document', () => {
  const useScreens = (id) => ({
    store: useStore(),
    canvas: useDocument(id),
    editor: useDocument(id),
    saving: useSaveState(),
  });

  async function openAndRename() {
    const document = createDocument({title: 'Algebra'});
    const {result, rerender} = renderHook(useScreens, {wrapper});
    await wait(0);
    await act(() => result.current.store.create(document));
    rerender(document.id);
    await wait(0);
    act(() => {
      result.current.editor.edit((current) =>
        renameDocument(current, 'Optics'),
      );
    });
    const secondSlot = () =>
      String(
        disk.files.get(`${DOCUMENTS}/documents/${document.id}/document-b.json`),
      );
    return {result, secondSlot};
  }

  test('is shared between screens', async () => {
    const {result} = await openAndRename();
    expect(result.current.canvas).toMatchObject({
      document: {title: 'Optics'},
      canUndo: true,
    });
  });

  test('is saved on leaving the app, with no timer', async () => {
    const {secondSlot} = await openAndRename();
    await moveApp('background');
    expect(secondSlot()).toContain('Optics');
  });

  test('reports a failed save until a retry succeeds', async () => {
    const {result, secondSlot} = await openAndRename();
    disk.isFull = true;
    await wait(2000);
    expect(result.current.saving.problem.code).toBe('store.notSaved');
    disk.isFull = false;
    await act(() => result.current.saving.retry());
    expect(result.current.saving.problem).toBeNull();
    expect(secondSlot()).toContain('Optics');
  });
});

describe('useWork', () => {
  const slowWork = () =>
    new Promise((resolve) => {
      setTimeout(() => resolve('late'), 1000);
    });

  function start(result, work) {
    let outcome;
    act(() => {
      outcome = result.current.run(work);
    });
    return outcome;
  }

  test('turns slow after 300 ms, and gives nothing once cancelled', async () => {
    const {result} = renderHook(useWork);
    const outcome = start(result, slowWork);
    expect(result.current).toMatchObject({busy: true, slow: false});
    await wait(300);
    expect(result.current.slow).toBe(true);
    act(() => result.current.cancel());
    expect(result.current.busy).toBe(false);
    await wait(1000);
    expect(await outcome).toBeUndefined();
  });

  test('drops the answer of a run that a later one replaced', async () => {
    function* quickWork() {
      yield 0.5;
      return 'new';
    }
    const {result} = renderHook(useWork);
    const outcomes = [start(result, slowWork), start(result, quickWork())];
    await wait(1000);
    expect(await Promise.all(outcomes)).toEqual([undefined, 'new']);
  });
});
