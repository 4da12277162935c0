import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import * as Sharing from 'expo-sharing';
import { outboxFile } from './files.native';

/** In points. Left out, the page would be US Letter. */
const A4 = { width: 595, height: 842 };

/** For iOS, which may ignore the page's own `@page` margins. */
const margins = { top: 45, bottom: 45, left: 0, right: 0 };

export interface PrintJob {
  html: string;
  /** Without `.pdf`. */
  name: string;
}

/** Gives the address of the PDF. Phones only. */
export async function makePdf({ html, name }: PrintJob) {
  // Without `textZoom`, Android would lay the page out in the phone's own text size.
  const { uri } = await printToFileAsync({ html, ...A4, margins, textZoom: 100 });
  const file = outboxFile(`${name}.pdf`);
  await new File(uri).move(file);
  return file.uri;
}

/** Shares a PDF on a phone. A browser opens its print dialog, which can save one. */
export async function sharePdf(job: PrintJob) {
  await Sharing.shareAsync(await makePdf(job), {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: job.name,
  });
}
