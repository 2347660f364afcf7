import {newId} from '../document';
import {observable} from '../work';
import {ifPossible, refuseAs} from './failure';
import {fromJson, toJson} from './json';
import {createRecord} from './record';

const KEY = 'practice';
const FIGURES = ['streak', 'best', 'score'];
const MOST_ATTEMPTS = 1000;

const statsFrom = (values) =>
  Object.fromEntries(
    FIGURES.map((name) => [
      name,
      Number.isInteger(values?.[name]) ? values[name] : 0,
    ]),
  );

/**
 * Practice's `stats`, `{streak, best, score}`, and its `progress`: the `level`,
 * the place reached in each level, and the `attempts`, newest first. Both are
 * null until they have been loaded.
 */
export function createPractice(storage) {
  const {preferences, tabs} = storage;
  const stats = observable(null);
  const record = createRecord(storage, KEY, {
    level: 1,
    places: {},
    attempts: [],
  });
  const notSaved = refuseAs('practice.notSaved');
  const revise = (fieldsOf) =>
    record
      .change((stored) => ({...stored, ...fieldsOf(stored)}))
      .catch(notSaved);

  async function load() {
    stats.set(statsFrom(fromJson(await ifPossible(preferences.get(KEY)))));
    await record.load();
  }

  return {
    stats,
    progress: record.state,
    load,
    refresh: () => stats.get() && load(),

    setLevel: (level) => revise(() => ({level})),
    setPlace: (level, place) =>
      revise(({places}) => ({places: {...places, [level]: place}})),

    addAttempt(fields) {
      const attempt = {id: newId(), ...fields, at: new Date().toISOString()};
      return revise(({attempts}) => ({
        attempts: [attempt, ...attempts].slice(0, MOST_ATTEMPTS),
      }));
    },

    async changeStats(change) {
      stats.set(change(stats.get()));
      await preferences.set(KEY, toJson(stats.get())).catch(notSaved);
      tabs.announce(null);
    },

    async erase() {
      await Promise.all([preferences.remove(KEY), record.erase()]);
      stats.set(statsFrom(null));
    },
  };
}
