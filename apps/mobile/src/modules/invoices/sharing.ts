import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import { SpaceGrotesk_400Regular } from '@expo-google-fonts/space-grotesk/400Regular';
import { SpaceGrotesk_600SemiBold } from '@expo-google-fonts/space-grotesk/600SemiBold';
import { invoicesApi } from '@tandem/core/api/invoices';
import { type EmbeddedFonts, PAGES } from '@tandem/core/invoice-pages';
import type { BookedDocument, DocumentKind, IssuedInvoice } from '@tandem/core/invoices';
import { readBundledFile } from '@/adapters/files/bundled-file';
import { shareFile } from '@/adapters/files/files';
import { sharePdf } from '@/adapters/files/print';
import { call } from '@/data/api';

export async function readFonts(): Promise<EmbeddedFonts> {
  const [regular, strong, mono] = await Promise.all([
    readBundledFile(SpaceGrotesk_400Regular),
    readBundledFile(SpaceGrotesk_600SemiBold),
    readBundledFile(JetBrainsMono_500Medium),
  ]);
  return { regular, strong, mono };
}

export async function printablePage(invoice: IssuedInvoice, kind: DocumentKind) {
  return PAGES[kind](invoice, await readFonts());
}

export async function sharePage(invoice: IssuedInvoice, kind: DocumentKind) {
  await sharePdf(await printablePage(invoice, kind));
}

export async function shareEslog({ kind, number, invoice }: BookedDocument) {
  const query = { cancellation: String(kind === 'cancellation') };
  await shareFile({
    name: `${number}.xml`,
    mediaType: invoicesApi.eslog.download,
    content: await call(invoicesApi.eslog, { params: { id: invoice.id }, query }),
  });
}
