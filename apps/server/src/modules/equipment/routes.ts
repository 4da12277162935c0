export function equipmentRoutes(): void {
  // No routes yet.
}
