import {newId} from '../document';
import {
  Refusal,
  message,
  observable,
  record,
  redo,
  runInSlices,
  startHistory,
  undo,
} from '../work';
import {createAlarm} from './alarm';
import {createDraft} from './draft';
import {ifPossible, reasonFor} from './failure';
import {encodeAhead} from './format';
import {isPlainName} from './paths';
import {readVersion} from './slots';
import {createViewport} from './viewport';

const AUTOSAVE_MS = 300;
const RETRY_MS = 3000;

export const LOADING = {
  status: 'loading',
  problem: null,
  document: null,
  canUndo: false,
  canRedo: false,
};

/** A document while it is in use: its history, and the saving of its edits. */
export function openDocument(id, parts, created) {
  const {files, tabs, list, journal, folders, onSaveResult} = parts;
  const releaseImages = folders.claim(id);
  const state = observable(LOADING);
  const viewport = createViewport(id, parts);
  const autosave = createAlarm(saveInSlices);
  let history = null;
  let draft = null;

  const isReady = () => state.get().status === 'ready';
  const isSaved = () => !isReady() || draft.isSaved();

  function show(next) {
    history = next;
    state.set({
      status: 'ready',
      problem: null,
      document: history.present,
      canUndo: history.past.length > 0,
      canRedo: history.future.length > 0,
    });
  }

  function begin(version) {
    draft = createDraft(files, version);
    list.show(version.document);
    show(startHistory(version.document));
  }

  function abandon(code) {
    autosave.cancel();
    viewport.discard();
    state.set({...LOADING, status: 'failed', problem: message(code)});
    onSaveResult(id, null);
    return releaseImages();
  }

  async function load() {
    const [{version, problem}] = isPlainName(id)
      ? await Promise.all([readVersion(files, id), viewport.load()])
      : [{problem: 'store.missing'}];
    if (state.get() !== LOADING) return;
    if (version) {
      begin(version);
      await list.save(id);
      return;
    }
    abandon(problem);
    if (problem === 'store.missing') list.drop([id]);
    else await list.report(id, problem);
  }

  async function synchronise() {
    if (!isReady()) return;
    const {merged, problem} = await draft.catchUp();
    if (!isReady()) return;
    // Undo would take back the other tab's work, so history starts again.
    if (merged) show(startHistory(draft.document()));
    if (problem === 'store.damaged') draft.revise(history.present);
    if (draft.isSaved()) {
      if (problem) await abandon(problem);
      if (problem === 'store.missing') await folders.removeRemains(id);
      return;
    }
    if (problem === 'store.newer') throw new Refusal('store.savedByNewer');
    list.show(draft.document());
    await draft.write();
    await list.save(id);
    tabs.announce(id);
  }

  function save() {
    autosave.cancel();
    return tabs.exclusively(id, async () => {
      try {
        await synchronise();
        if (isSaved()) await journal.forget(id);
        onSaveResult(id, null);
      } catch (error) {
        if (isSaved()) return;
        onSaveResult(id, reasonFor(error, 'store.notSaved'));
        autosave.request(RETRY_MS);
      }
    });
  }

  // Unlike `save`, this waits for timers, which stop in the background.
  async function saveInSlices() {
    await runInSlices(encodeAhead(history.present.items));
    await save();
  }

  function step(move) {
    if (!isReady()) return null;
    const next = move(history);
    if (next.present !== history.present) {
      draft.revise(next.present);
      autosave.request(AUTOSAVE_MS);
      show(next);
    }
    return history.present;
  }

  if (created) begin({stamp: newId(), document: created});

  return {
    state,
    isSaved,
    abandon,

    loaded: created
      ? Promise.resolve()
      : parts.recovered
          .then(() => tabs.exclusively(id, load))
          .catch(() => abandon('store.unreadable')),

    edit: (change, {undoable = true} = {}) =>
      step(() => {
        const present = change(history.present);
        return undoable ? record(history, present) : {...history, present};
      }),
    undo: () => step(undo),
    redo: () => step(redo),

    viewport: viewport.get,
    saveViewport(next) {
      if (isReady()) viewport.set(next);
    },

    /** Stores what is unsaved, and takes in what another tab stored. */
    flush: () => Promise.all([save(), viewport.save()]),

    noteUnsaved() {
      const steps = isReady() ? draft.unsavedSteps() : [];
      if (steps.length > 0) journal.note(id, steps);
    },

    async close() {
      await releaseImages();
      if (isReady())
        await ifPossible(folders.removeUnusedImages(draft.document()));
    },
  };
}
