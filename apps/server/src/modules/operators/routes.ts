export function operatorRoutes(): void {
  // No routes yet.
}
