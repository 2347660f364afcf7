import {message, observable} from '../work';
import {ifPossible} from './failure';
import {FORMAT} from './format';
import {fromJson, toJson} from './json';
import {DOCUMENTS, isPlainName, summaryPath} from './paths';
import {readVersion} from './slots';

const THUMBNAIL = {height: 480, items: 24};

function topItems(items) {
  const top = items.reduce((least, {y}) => Math.min(least, y), Infinity);
  return items
    .filter(({y}) => y < top + THUMBNAIL.height)
    .sort((one, other) => one.y - other.y)
    .slice(0, THUMBNAIL.items)
    .sort((one, other) => one.z - other.z);
}

const lineOf = ({id, title, updatedAt, items}) => ({
  id,
  title,
  updatedAt,
  itemCount: items.length,
  items: topItems(items),
  problem: null,
});

const troubledLine = (id, code, known) => ({
  ...lineOf({
    id,
    title: known?.title ?? null,
    updatedAt: known?.updatedAt ?? null,
    items: [],
  }),
  problem: message(code),
});

function newestFirst(one, other) {
  const [first, second] = [one.updatedAt ?? '', other.updatedAt ?? ''];
  return Number(first < second) - Number(first > second);
}

/**
 * The list of documents, read from a small summary beside each. A summary is
 * only a cache: one that is missing or cut short is made again.
 */
export function createList({files, tabs}, folders) {
  const state = observable({status: 'loading', documents: []});
  const lines = new Map();
  // What this page has shown but not yet stored is newer than any file.
  const unsaved = new Set();

  function publish(status = state.get().status) {
    state.set({status, documents: [...lines.values()].sort(newestFirst)});
  }

  const writeLine = (line) =>
    ifPossible(
      files.write(summaryPath(line.id), toJson({format: FORMAT, line})),
    );

  async function readLine(id) {
    const {format, line} = fromJson(await files.read(summaryPath(id))) ?? {};
    if (format === FORMAT && line?.problem === null) return line;
    return tabs.exclusively(id, async () => {
      const {version, problem} = await readVersion(files, id);
      if (problem === 'store.missing') {
        await ifPossible(folders.removeRemains(id));
        return null;
      }
      if (problem) return troubledLine(id, problem, line);
      const rebuilt = lineOf(version.document);
      await writeLine(rebuilt);
      return rebuilt;
    });
  }

  async function takeLine(id) {
    const known = lines.get(id);
    const line = await readLine(id).catch(() =>
      troubledLine(id, 'store.unreadable', known),
    );
    if (unsaved.has(id) || lines.get(id) !== known) return;
    if (line) lines.set(id, line);
    else lines.delete(id);
  }

  return {
    state,

    async load() {
      try {
        const stored = (await files.list(DOCUMENTS)).filter(isPlainName);
        await Promise.all(
          [...new Set([...stored, ...lines.keys()])].map(takeLine),
        );
        publish('ready');
      } catch {
        publish('failed');
      }
    },

    async reread(id) {
      await takeLine(id);
      publish();
    },

    /** Shows a document's line at once. `save` stores it. */
    show(document) {
      unsaved.add(document.id);
      const line = lineOf(document);
      if (toJson(line) === toJson(lines.get(document.id) ?? null)) return;
      lines.set(document.id, line);
      publish();
    },

    async save(id) {
      if (lines.has(id)) await writeLine(lines.get(id));
      unsaved.delete(id);
    },

    /** Marks a document that would not open. A newer app's files are left as they are. */
    async report(id, code) {
      const line = troubledLine(id, code, lines.get(id));
      lines.set(id, line);
      publish();
      if (code === 'store.damaged' && line.title) await writeLine(line);
    },

    drop(ids) {
      ids.forEach((id) => {
        lines.delete(id);
        unsaved.delete(id);
      });
      publish();
    },
  };
}
