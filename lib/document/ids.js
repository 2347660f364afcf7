import {customAlphabet} from 'nanoid/non-secure';

// Ids name folders, and some file systems ignore case.
export const newId = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 14);
