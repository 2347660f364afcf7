import {Refusal} from '../work';

const MEGABYTE = 1024 * 1024;

export const IMPORT_LIMITS = {
  bytes: 5 * MEGABYTE,
  blocks: 50000,
  nesting: 200,
  /** Characters that one use of a macro may grow to. */
  expansion: 200000,
};

// Generous for any real file, and what keeps the time linear for all others.
const REREADS = 10;

/** What a plain search costs of the budget, beside reading the same stretch. */
export const SEARCH_COST = 0.01;

export function checkSize(size) {
  if (size > IMPORT_LIMITS.bytes) {
    const megabytes = IMPORT_LIMITS.bytes / MEGABYTE;
    throw new Refusal('importing.tooLarge', {megabytes});
  }
}

export function checkBlockCount(count) {
  if (count > IMPORT_LIMITS.blocks) {
    throw new Refusal('importing.tooManyBlocks', {limit: IMPORT_LIMITS.blocks});
  }
}

export function checkNesting(depth) {
  if (depth > IMPORT_LIMITS.nesting) {
    throw new Refusal('importing.tooDeep', {limit: IMPORT_LIMITS.nesting});
  }
}

/** Gives `spend(characters)`, for text that is read again or made by macros. */
export function createBudget(sourceLength) {
  let left = REREADS * (sourceLength + IMPORT_LIMITS.expansion);
  return (characters) => {
    left -= characters;
    if (left < 0) throw new Refusal('importing.tooTangled');
  };
}
