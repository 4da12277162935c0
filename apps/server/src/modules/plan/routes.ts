export function planRoutes(): void {
  // No routes yet.
}
