/** `2027-0014`. The ten-thousandth invoice of a year takes a fifth digit. */
export function invoiceNumber(year: number, sequence: number): string {
  return `${year}-${String(sequence).padStart(4, '0')}`;
}

/** `ST-2027-0002`. Cancellations have a series of their own. */
export function cancellationNumber(year: number, sequence: number): string {
  return `ST-${invoiceNumber(year, sequence)}`;
}

/** `SI00 20270014`. */
export function paymentReference(number: string): string {
  return `SI00 ${number.replace(/\D/g, '')}`;
}

/** ISO 20022's code for a payment of no particular kind. */
export const PURPOSE_CODE = 'OTHR';

export function paymentPurpose(number: string): string {
  return `Plačilo računa ${number}`;
}
