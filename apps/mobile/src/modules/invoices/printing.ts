import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import { SpaceGrotesk_400Regular } from '@expo-google-fonts/space-grotesk/400Regular';
import { SpaceGrotesk_600SemiBold } from '@expo-google-fonts/space-grotesk/600SemiBold';
import { cancellationPage, type EmbeddedFonts, invoicePage } from '@tandem/core/invoice-pages';
import type { IssuedInvoice } from '@tandem/core/invoices';
import { readBundledFile } from '@/adapters/files/bundled-file';
import { sharePdf } from '@/adapters/files/print';

const PAGES = { invoice: invoicePage, cancellation: cancellationPage };
export type PageKind = keyof typeof PAGES;

async function readFonts(): Promise<EmbeddedFonts> {
  const [regular, strong, mono] = await Promise.all([
    readBundledFile(SpaceGrotesk_400Regular),
    readBundledFile(SpaceGrotesk_600SemiBold),
    readBundledFile(JetBrainsMono_500Medium),
  ]);
  return { regular, strong, mono };
}

export async function printablePage(invoice: IssuedInvoice, kind: PageKind) {
  return PAGES[kind](invoice, await readFonts());
}

export async function sharePage(invoice: IssuedInvoice, kind: PageKind) {
  await sharePdf(await printablePage(invoice, kind));
}
