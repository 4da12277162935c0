export function shiftRoutes(): void {
  // No routes yet.
}
