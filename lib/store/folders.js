import {keptFiles} from '../document';
import {folderOf, imageFolder, imagePath} from './paths';
import {hasSlots} from './slots';

/**
 * Removes what documents no longer need. Images outlast both their items and
 * their document for as long as any tab has that open: its undo or its unsaved
 * edits may still want them.
 */
export function createFolders({files, tabs}, journal) {
  const ownClaims = new Set();

  const isUnclaimed = async (id) =>
    (await tabs.isClaimedElsewhere(id)) === false &&
    ![...ownClaims].some((claim) => claim.id === id);

  return {
    /** Keeps a document's images until the function that it gives is called. */
    claim(id) {
      const claim = {id, release: tabs.claim(id)};
      ownClaims.add(claim);
      return () => {
        ownClaims.delete(claim);
        return claim.release();
      };
    },

    async remove(id) {
      const folder = folderOf(id);
      const paths = (await tabs.isClaimedElsewhere(id))
        ? (await files.list(folder)).map((name) => `${folder}/${name}`)
        : [folder];
      await Promise.all(
        paths
          .filter((path) => path !== imageFolder(id))
          .map((path) => files.remove(path)),
      );
    },

    /** Removes a folder that has no document in it. */
    async removeRemains(id) {
      if (!(await hasSlots(files, id)) && (await isUnclaimed(id)))
        await files.remove(folderOf(id));
    },

    async removeUnusedImages(document) {
      const {id} = document;
      const used = new Set(keptFiles(document));
      const names = await files.list(imageFolder(id));
      const unused = names.filter((name) => !used.has(name));
      if (unused.length === 0 || (await journal.mentions(id))) return;
      if (await isUnclaimed(id))
        await Promise.all(
          unused.map((name) => files.remove(imagePath(id, name))),
        );
    },
  };
}
