import { eslogFile, registerCsv, registerEntry, type RegisterEntry } from '@tandem/core/accounting';
import type { Invoice, Period } from '@tandem/core/api/invoices';
import type { CsvDialect } from '@tandem/core/csv';
import { documentsIn } from '@tandem/core/invoices';

export function book({ invoices, period }: { invoices: Invoice[]; period: Period }) {
  const documents = documentsIn(invoices, period);
  return { files: documents.map(eslogFile), entries: documents.map(registerEntry) };
}

export function writeRegister(register: { entries: RegisterEntry[]; dialect: CsvDialect }) {
  return registerCsv(register.entries, register.dialect);
}
