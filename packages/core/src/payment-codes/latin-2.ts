// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- ambient types cannot be imported, and the app and server compile this file too
/// <reference path="./iso-8859-2.d.ts" />
import { decode, encode } from 'iso-8859-2';

const CHARACTERS = new Set(decode(Uint8Array.from({ length: 256 }, (_, byte) => byte)));

export function isLatin2(character: string): boolean {
  return CHARACTERS.has(character);
}

/** Throws on a character that ISO-8859-2 lacks. */
export function toLatin2(text: string): number[] {
  return [...encode(text)];
}
