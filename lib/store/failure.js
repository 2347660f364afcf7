import {Refusal, message} from '../work';

/** What to tell the user: a refusal's own reason, or else `code`. */
export const reasonFor = (error, code) =>
  error instanceof Refusal ? message(error.code, error.values) : message(code);

/** For `catch`: turns any failure into a refusal. */
export const refuseAs = (code) => (error) => {
  throw error instanceof Refusal ? error : new Refusal(code);
};

/** For chores whose failure costs no work, because they are done again later. */
export const ifPossible = (chore) => chore.catch(() => null);
