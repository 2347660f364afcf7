import {range} from 'd3-array';
import {observable} from '../work';
import {ifPossible, refuseAs} from './failure';
import {fromJson, toJson} from './json';

const KEY = 'settings';

export const DECIMAL_PLACES = range(2, 16);

const FIELDS = [
  {
    name: 'angleUnit',
    initial: 'rad',
    allows: (unit) => unit === 'deg' || unit === 'rad',
  },
  {
    name: 'decimals',
    initial: 6,
    allows: (count) => DECIMAL_PLACES.includes(count),
  },
  // Null follows the device's language.
  {
    name: 'locale',
    initial: null,
    allows: (locale) => typeof locale === 'string',
  },
  {
    name: 'aiEnabled',
    initial: true,
    allows: (isOn) => typeof isOn === 'boolean',
  },
];

const settingsFrom = (values) =>
  Object.fromEntries(
    FIELDS.map(({name, initial, allows}) => [
      name,
      allows(values?.[name]) ? values[name] : initial,
    ]),
  );

/** The user's Settings: null until they have been read. */
export function createSettings({preferences, tabs}) {
  const state = observable(null);

  function show(values) {
    const settings = settingsFrom(values);
    if (toJson(settings) !== toJson(state.get())) state.set(settings);
  }

  return {
    state,

    async load() {
      show(fromJson(await ifPossible(preferences.get(KEY))));
    },

    async change(patch) {
      show({...state.get(), ...patch});
      await preferences
        .set(KEY, toJson(state.get()))
        .catch(refuseAs('store.settingsNotSaved'));
      tabs.announce(null);
    },

    async erase() {
      await preferences.remove(KEY);
      show(null);
    },
  };
}
