/// <reference types="expo/types" />
/// <reference types="nativewind/types" />

// Written when Metro starts, and so missing from a fresh clone.
declare module '*/generated/route-files.json' {
  const files: string[];
  export default files;
}
