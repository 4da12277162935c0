export function reservationRoutes(): void {
  // No routes yet.
}
