export function equipmentName({ make, model }: { make: string; model: string }): string {
  return `${make} ${model}`.trim();
}
