// The only Hermes VM on npm is older than React Native's, which has all of these.
import {toByteArray} from 'base64-js';
import {strFromU8, strToU8} from 'fflate';

const addMethod = (type, method) =>
  Object.defineProperty(type.prototype, method.name, {value: method});

function at(index) {
  return this[index < 0 ? this.length + index : index];
}

function toReversed() {
  return [...this].reverse();
}

[Array, String, Object.getPrototypeOf(Uint8Array)].forEach((type) =>
  addMethod(type, at),
);
addMethod(Array, toReversed);

globalThis.atob = (text) =>
  Array.from(toByteArray(text), (byte) => String.fromCharCode(byte)).join('');

globalThis.TextEncoder = function TextEncoder() {
  this.encode = strToU8;
};

// Expo adds this one.
globalThis.TextDecoder = function TextDecoder() {
  this.decode = strFromU8;
};
