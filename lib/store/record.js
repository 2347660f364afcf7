import {greatest} from 'd3-array';
import {observable} from '../work';
import {ifPossible} from './failure';
import {fromJson, toJson} from './json';

/**
 * A small value in a folder of its own: null until it has been loaded. Saves
 * take turns between two files, so one that is cut short costs only itself.
 */
export function createRecord({files, tabs}, folder, initial) {
  const paths = ['a', 'b'].map((slot) => `${folder}/record-${slot}.json`);
  const state = observable(null);
  let unsaved = [];

  const withUnsaved = (value) =>
    unsaved.reduce((last, edit) => edit(last), value);

  async function read() {
    const texts = await Promise.all(paths.map((path) => files.read(path)));
    const whole = texts.map(fromJson).filter((stored) => stored?.value);
    return (
      greatest(whole, ({sequence}) => sequence) ?? {sequence: 0, value: initial}
    );
  }

  async function reread() {
    const stored = await ifPossible(read());
    state.set(withUnsaved(stored?.value ?? initial));
  }

  // Edits are laid over what is stored, which another tab may have changed.
  async function save() {
    const stored = await read();
    const sequence = stored.sequence + 1;
    const value = withUnsaved(stored.value);
    const count = unsaved.length;
    await files.write(paths[sequence % 2], toJson({sequence, value}));
    unsaved = unsaved.slice(count);
    state.set(withUnsaved(value));
    tabs.announce(null);
  }

  const load = () => tabs.exclusively(folder, reread);

  return {
    state,
    load,
    refresh: () => state.get() && load(),

    /** Shows the edit at once. One that can't be saved goes with the next. */
    change(edit) {
      unsaved.push(edit);
      state.set(edit(state.get() ?? initial));
      return tabs.exclusively(folder, save);
    },

    erase: () =>
      tabs.exclusively(folder, async () => {
        await files.remove(folder);
        unsaved = [];
        state.set(initial);
      }),
  };
}
