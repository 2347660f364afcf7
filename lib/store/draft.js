import {newId} from '../document';
import {changesBetween, replay} from './changes';
import {newestStamp, readVersion, writeVersion} from './slots';

/**
 * A document in memory, and how it stands to its stored versions. Every state
 * has a stamp of its own, which tells our saves from another tab's.
 */
export function createDraft(files, start) {
  let stored = start.slot ? start : null;
  let current = {stamp: start.stamp, document: start.document};
  // A write that was begun, and may or may not have reached the file.
  let attempt = null;
  const {id} = start.document;

  const isSaved = () => current.stamp === stored?.stamp;

  function unsavedSteps() {
    if (!stored || isSaved()) return [];
    const states = [...new Set([stored, attempt ?? current, current])];
    return states.slice(1).map(({stamp, document}, at) => ({
      stamp,
      changes: changesBetween(states[at].document, document),
    }));
  }

  return {
    isSaved,
    unsavedSteps,
    document: () => current.document,

    revise(document) {
      current = {
        stamp: newId(),
        document: {...document, updatedAt: new Date().toISOString()},
      };
    },

    /** Takes in what another tab stored. Gives `{merged}` or `{problem}`. */
    async catchUp() {
      if (!stored || (await newestStamp(files, id)) === stored.stamp)
        return {merged: false};
      const {version, problem} = await readVersion(files, id);
      if (problem) return {problem};
      const isOurs =
        version.stamp === stored.stamp || version.stamp === attempt?.stamp;
      // An older version means that our last one was damaged: ours is the truth.
      const merged = !isOurs && version.sequence >= stored.sequence;
      if (merged) {
        current = isSaved()
          ? version
          : {stamp: newId(), document: replay(version, unsavedSteps())};
      }
      stored = version;
      attempt = null;
      return {merged};
    },

    async write() {
      attempt = current;
      stored = await writeVersion(files, stored, attempt);
      attempt = null;
    },
  };
}
