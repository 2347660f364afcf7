import {Zlib} from 'fflate';

import {joinBytes} from '../../work';
import {piecesOf} from '../pieces';

export const PACKING = {level: 3};

/** Compresses bytes as they are pushed. `end` gives the whole stream. */
export function createPacker() {
  const parts = [];
  const stream = new Zlib(PACKING, (part) => parts.push(part));
  return {
    *push(bytes) {
      for (const piece of piecesOf(bytes)) {
        stream.push(piece);
        yield;
      }
    },
    end() {
      stream.push(new Uint8Array(), true);
      return joinBytes(parts);
    },
  };
}
