export function statisticsRoutes(): void {
  // No routes yet.
}
