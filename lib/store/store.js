import {cleanPhoto, copyDocument, renameDocument} from '../document';
import {observable, runInSlices} from '../work';
import {createCalculator} from './calculator';
import {createDesk} from './desk';
import {ifPossible, refuseAs} from './failure';
import {createFolders} from './folders';
import {createImages} from './images';
import {createJournal} from './journal';
import {createList} from './list';
import {LOADING} from './open-document';
import {DOCUMENTS} from './paths';
import {createPractice} from './practice';
import {createSettings} from './settings';

/**
 * Everything that the app keeps, on the `{files, journal, tabs, preferences}`
 * that it is handed. docs/storage.md describes both.
 */
export function createStore(storage) {
  const {files, tabs} = storage;
  const settings = createSettings(storage);
  const calculator = createCalculator(storage);
  const practice = createPractice(storage);
  const journal = createJournal(storage);
  const folders = createFolders(storage, journal);
  const list = createList(storage, folders);
  const images = createImages(storage);
  const addImage = (id, image) =>
    images.add(id, image).catch(refuseAs('store.imageNotSaved'));
  const recovered = journal.recover();

  const saveProblem = observable(null);
  const saveProblems = new Map();
  function onSaveResult(id, problem) {
    if (problem) saveProblems.set(id, problem);
    else saveProblems.delete(id);
    const [first = null] = saveProblems.values();
    if (first?.code !== saveProblem.get()?.code) saveProblem.set(first);
  }

  const desk = createDesk({
    files,
    tabs,
    list,
    folders,
    journal,
    recovered,
    onSaveResult,
  });

  async function flush() {
    await Promise.all(desk.all().map((opened) => opened.flush()));
  }

  async function load() {
    await Promise.all([settings.load(), recovered.then(list.load)]);
  }

  /** Takes in another tab's change to one document, or to anything if `id` is null. */
  const takeIn = (id) =>
    Promise.all(
      id === null
        ? [load(), calculator.refresh(), practice.refresh(), flush()]
        : [list.reread(id), desk.find(id)?.flush()],
    );

  const update = (id, change) =>
    desk.borrow(id, (opened) => opened.edit(change));

  const create = (document) => desk.hold(document.id, document).release();

  const removeFolder = (id) =>
    tabs.exclusively(id, async () => {
      await folders.remove(id);
      desk.find(id)?.abandon('store.missing');
    });

  async function duplicate(original, title) {
    const copy = copyDocument(original, title);
    const releaseImages = folders.claim(copy.id);
    try {
      await images.copy(original.id, copy);
      await create(copy);
      return copy.id;
    } catch (error) {
      await ifPossible(removeFolder(copy.id));
      throw error;
    } finally {
      await releaseImages();
    }
  }

  async function eraseAll() {
    const ids = list.state.get().documents.map(({id}) => id);
    const stored = await files.list(DOCUMENTS);
    await Promise.all([...new Set([...ids, ...stored])].map(removeFolder));
    list.drop(ids);
    await Promise.all([
      journal.erase(),
      settings.erase(),
      calculator.erase(),
      practice.erase(),
    ]);
    tabs.announce(null);
  }

  return {
    settings: settings.state,
    list: list.state,
    calculator,
    practice,
    saveProblem,
    changeSettings: settings.change,
    load,
    flush,
    create,
    update,
    rename: (id, title) =>
      update(id, (document) => renameDocument(document, title)),
    duplicate: (id, title) =>
      desk
        .borrow(id, ({state}) => duplicate(state.get().document, title))
        .catch(refuseAs('store.notDuplicated')),
    eraseAll: () => eraseAll().catch(refuseAs('store.notErased')),

    async remove(id) {
      await removeFolder(id).catch(refuseAs('store.notDeleted'));
      list.drop([id]);
      tabs.announce(id);
    },

    /** Keeps a document open until the function that it gives is called. */
    watch(id, listener) {
      const {opened, release} = desk.hold(id);
      const unsubscribe = opened.state.subscribe(listener);
      return () => {
        unsubscribe();
        return release();
      };
    },
    opened: desk.find,
    stateOf: (id) => desk.find(id)?.state.get() ?? LOADING,

    addImage,
    /** Stores a picked file without its metadata, and gives the image's record. */
    async addPhoto(id, picked, controls) {
      const {bytes, ...photo} = await runInSlices(cleanPhoto(picked), controls);
      return {
        ...photo,
        localUri: await addImage(id, {bytes, mime: photo.mime}),
      };
    },
    readImage: images.read,
    imageUri: images.uri,

    /** Follows what other tabs store, until the function that it gives is called. */
    followTabs: () => tabs.subscribe(takeIn),

    /** For when the app leaves the foreground, and may get no more time. */
    leave() {
      desk.all().forEach((opened) => opened.noteUnsaved());
      return flush();
    },

    /** For when it comes back: a tab may have closed with edits unsaved. */
    async resume() {
      const ids = await journal.recover();
      ids.forEach((id) => tabs.announce(id));
      await Promise.all([...ids.map(list.reread), flush()]);
    },
  };
}
