export function inspectScreen() {}
