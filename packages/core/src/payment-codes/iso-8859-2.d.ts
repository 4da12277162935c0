// The package ships these types, but its `exports` hide them.
declare module 'iso-8859-2' {
  export function encode(text: string): Uint16Array;
  export function decode(bytes: Uint8Array): string;
}
