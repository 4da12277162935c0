export function readingRoutes(): void {
  // No routes yet.
}
