import {Refusal} from '../work';
import {openDocument} from './open-document';

/**
 * The documents in use. Each is open once, however many screens hold it, and
 * stays open until the last lets go and its edits are stored.
 */
export function createDesk(parts) {
  const entries = new Map();

  const isIdle = (entry) => entry.holders === 0 && entry.opened.isSaved();

  async function closeIfIdle(id) {
    const entry = entries.get(id);
    if (!entry || !isIdle(entry)) return;
    entries.delete(id);
    await entry.opened.close();
  }

  function onSaveResult(id, problem) {
    parts.onSaveResult(id, problem);
    // A retry that succeeds may be all that kept the document open.
    closeIfIdle(id);
  }

  /** Opens a stored document, or the `created` one. Gives `{opened, release}`. */
  function hold(id, created) {
    if (!entries.has(id)) {
      const opened = openDocument(id, {...parts, onSaveResult}, created);
      entries.set(id, {opened, holders: 0});
    }
    const entry = entries.get(id);
    entry.holders += 1;
    return {
      opened: entry.opened,
      async release() {
        await entry.opened.loaded;
        await entry.opened.flush();
        entry.holders -= 1;
        await closeIfIdle(id);
      },
    };
  }

  return {
    hold,
    find: (id) => entries.get(id)?.opened,
    all: () => [...entries.values()].map(({opened}) => opened),

    /** Lends a document to `task`, and stores what the task did to it. */
    async borrow(id, task) {
      const {opened, release} = hold(id);
      try {
        await opened.loaded;
        const {problem} = opened.state.get();
        if (problem) throw new Refusal(problem.code);
        return await task(opened);
      } finally {
        await release();
      }
    },
  };
}
