export function documentRoutes(): void {
  // No routes yet.
}
