export function invoiceRoutes(): void {
  // No routes yet.
}
