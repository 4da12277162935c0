import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import Pdf from 'react-native-pdf';
import { makePdf, type PrintJob } from './print.native';
import { useDrawingGuard } from './use-drawing-guard';

export interface PdfViewProps {
  job: PrintJob;
  /** Shown until the PDF is made. */
  placeholder: ReactElement;
  onError: (error: unknown) => void;
}

/** The very PDF that would be shared. A browser shows the page that it would print. */
export function PdfView({ job, placeholder, onError }: PdfViewProps) {
  const [html, setHtml] = useState(job.html);
  const [printed, setPrinted] = useState<{ html: string; uri: string }>();
  const { drawing, noteDrawing } = useDrawingGuard();
  if (html !== job.html && !drawing) setHtml(job.html);

  useEffect(() => {
    // Under a name of its own, because sharing replaces the file with the invoice's name.
    makePdf({ html, name: 'preview' }).then((uri) => {
      noteDrawing();
      setPrinted({ html, uri });
    }, onError);
  }, [html, noteDrawing, onError]);

  // Every version has the same address, so only a fresh viewer shows a new one.
  if (printed?.html !== html) return placeholder;
  return (
    <View style={{ flex: 1 }} onTouchStart={noteDrawing} onTouchEnd={noteDrawing}>
      <Pdf
        source={{ uri: printed.uri }}
        trustAllCerts={false}
        fitPolicy={0}
        style={{ flex: 1, backgroundColor: 'transparent' }}
        onLoadComplete={noteDrawing}
        onPageChanged={noteDrawing}
        onScaleChanged={noteDrawing}
        onError={onError}
      />
    </View>
  );
}
