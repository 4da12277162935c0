export function accountRoutes(): void {
  // No routes yet.
}
