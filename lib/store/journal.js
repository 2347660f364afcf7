import {newId} from '../document';
import {replay} from './changes';
import {ifPossible} from './failure';
import {fromJson, toJson} from './json';
import {JOURNAL, summaryPath} from './paths';
import {readVersion, writeVersion} from './slots';

/**
 * A closing page gets no time for a save. It leaves its unsaved edits in the
 * journal, whose writes are immediate, and the next page stores them.
 */
export function createJournal({files, journal, tabs}) {
  const ownEnding = `.${newId()}.json`;
  const noted = new Set();

  const entryNames = async () =>
    (await ifPossible(journal.list(JOURNAL))) ?? [];

  async function recoverEntry(id, path) {
    const steps = fromJson(await journal.read(path));
    if (steps) {
      const {version, problem} = await readVersion(files, id);
      if (version) await storeSteps(version, steps);
      else if (problem !== 'store.missing') return;
    }
    await journal.remove(path);
  }

  async function storeSteps(version, steps) {
    const document = replay(version, steps);
    await files.remove(summaryPath(document.id));
    if (document !== version.document) {
      await writeVersion(files, version, {stamp: newId(), document});
    }
  }

  return {
    note(id, steps) {
      noted.add(id);
      ifPossible(journal.write(`${JOURNAL}/${id}${ownEnding}`, toJson(steps)));
    },

    async forget(id) {
      if (noted.delete(id))
        await ifPossible(journal.remove(`${JOURNAL}/${id}${ownEnding}`));
    },

    mentions: async (id) =>
      (await entryNames()).some((name) => name.startsWith(`${id}.`)),

    /** Stores what other pages left, and gives the ids of those documents. */
    async recover() {
      const names = await entryNames();
      return Promise.all(
        names
          .filter((name) => !name.endsWith(ownEnding))
          .map(async (name) => {
            const [id] = name.split('.');
            await ifPossible(
              tabs.exclusively(id, () =>
                recoverEntry(id, `${JOURNAL}/${name}`),
              ),
            );
            return id;
          }),
      );
    },

    erase: () => journal.remove(JOURNAL),
  };
}
