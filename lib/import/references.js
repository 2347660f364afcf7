const PLACE = /\ufdd2(\d+)\ufdd3/g;

/**
 * Text that is known only once the whole source is read, such as the number of
 * a later equation. Until then two noncharacters hold its place.
 */
export class References {
  numbers = new Map();

  keys = [];

  define(key, number) {
    this.numbers.set(key.trim(), number);
  }

  /** Stands for the number of `key`, or for `fallback` if it never gets one. */
  mention(key, fallback = key) {
    const at = this.keys.push({key: key.trim(), fallback}) - 1;
    return `\ufdd2${at}\ufdd3`;
  }

  resolve(text) {
    if (this.keys.length === 0) return text;
    return text.replace(PLACE, (_, at) => {
      const {key, fallback} = this.keys[at];
      return this.numbers.get(key) || fallback;
    });
  }
}
