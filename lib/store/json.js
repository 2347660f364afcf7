const escapeCharacter = (character) =>
  `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

/** JSON in ASCII, which a phone turns into bytes without a loop in JavaScript. */
export const toJson = (value) =>
  JSON.stringify(value).replace(/[\u0080-\uffff]/g, escapeCharacter);

/** Null for a file that is missing or cut short. */
export function fromJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}
