import { type ReactElement, useEffect, useState } from 'react';
import Pdf from 'react-native-pdf';
import { makePdf, type PrintJob } from './print.native';

export interface PdfViewProps {
  job: PrintJob;
  /** Shown until the PDF is made. */
  placeholder: ReactElement;
  onError: (error: unknown) => void;
}

/** The very PDF that would be shared. A browser shows the page that it would print. */
export function PdfView({ job, placeholder, onError }: PdfViewProps) {
  const [printed, setPrinted] = useState<{ html: string; uri: string }>();
  const { html } = job;

  useEffect(() => {
    // Under a name of its own, because sharing replaces the file with the invoice's name.
    makePdf({ html, name: 'preview' }).then((uri) => setPrinted({ html, uri }), onError);
  }, [html, onError]);

  // Every version has the same address, so only a fresh viewer shows a new one.
  if (printed?.html !== html) return placeholder;
  return (
    <Pdf
      source={{ uri: printed.uri }}
      trustAllCerts={false}
      fitPolicy={0}
      style={{ flex: 1, backgroundColor: 'transparent' }}
      onError={onError}
    />
  );
}
