export interface PageToWrite {
  /** Two spaces part one cell from the next, and the first line is the title. */
  text?: string;
  /** The text is there but does not show, as under a scanner's picture. */
  hidden?: boolean;
  /** Fills the page. */
  photo?: { jpeg: Buffer; width: number; height: number };
  /** A form field after the last line of text. */
  filledIn?: string;
  /** Drawn on its side, with a turn that brings it upright. */
  turned?: boolean;
}

const [WIDTH, HEIGHT] = [595, 842];
const [MARGIN, TOP, LINE, COLUMN] = [60, 760, 22, 190];
const FONT =
  '/Font << /F << /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >> >>';
/** No password opens a file with these keys. */
const LOCK = `/ID [<00> <00>] /Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O <${'ab'.repeat(32)}> /U <${'cd'.repeat(32)}> >>`;

const stream = (entries: string, content: string) =>
  `<< ${entries} /Length ${content.length} >>\nstream\n${content}\nendstream`;

const show = (text: string, size: number, x: number, y: number) =>
  `BT /F ${size} Tf ${x} ${y} Td <${Buffer.from(text, 'latin1').toString('hex')}> Tj ET`;

function writePage(page: PageToWrite, add: (object: string) => string): string {
  const { text = '', hidden, photo, filledIn, turned } = page;
  const rows = text.split('\n');
  const cells = rows.flatMap((row, line) =>
    row
      .split(/ {2,}/)
      .map((cell, column) =>
        show(cell, line ? 11 : 17, MARGIN + COLUMN * column, TOP - LINE * line),
      ),
  );
  const image =
    photo &&
    add(
      stream(
        `/Subtype /Image /Width ${photo.width} /Height ${photo.height} /ColorSpace /DeviceRGB /BitsPerComponent 8 /Filter /DCTDecode`,
        photo.jpeg.toString('latin1'),
      ),
    );
  const content = [
    turned && `0 1 -1 0 ${HEIGHT} 0 cm`,
    photo && `q ${WIDTH} 0 0 ${Math.round((WIDTH * photo.height) / photo.width)} 0 0 cm /P Do Q`,
    hidden && '3 Tr',
    ...cells,
  ];
  const [x, y] = [MARGIN + COLUMN, TOP - LINE * (rows.length - 1) - 4];
  const look =
    filledIn &&
    add(
      stream(
        `/Subtype /Form /BBox [0 0 100 16] /Resources << ${FONT} >>`,
        show(filledIn, 11, 0, 4),
      ),
    );
  const entries = [
    turned ? `/MediaBox [0 0 ${HEIGHT} ${WIDTH}] /Rotate 90` : `/MediaBox [0 0 ${WIDTH} ${HEIGHT}]`,
    `/Resources << ${FONT} ${image ? `/XObject << /P ${image} >>` : ''} >>`,
    `/Contents ${add(stream('', content.filter(Boolean).join('\n')))}`,
    look &&
      `/Annots [<< /Subtype /Widget /FT /Tx /F 4 /Rect [${x} ${y} ${x + 100} ${y + 16}] /AP << /N ${look} >> >>]`,
  ];
  return add(`<< /Type /Page /Parent 2 0 R ${entries.filter(Boolean).join(' ')} >>`);
}

/** An A4 PDF for tests and samples. */
export function writePdf(pages: readonly PageToWrite[], { locked = false } = {}): Buffer {
  const objects = ['<< /Type /Catalog /Pages 2 0 R >>', ''];
  const kids = pages.map((page) => writePage(page, (object) => `${objects.push(object)} 0 R`));
  objects[1] = `<< /Type /Pages /Count ${kids.length} /Kids [${kids.join(' ')}] >>`;

  let file = '%PDF-1.4\n%\xe2\xe3\xcf\xd3\n';
  let index = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [at, object] of objects.entries()) {
    index += `${String(file.length).padStart(10, '0')} 00000 n \n`;
    file += `${at + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `<< /Size ${objects.length + 1} /Root 1 0 R ${locked ? LOCK : ''} >>`;
  return Buffer.from(
    `${file}${index}trailer\n${trailer}\nstartxref\n${file.length}\n%%EOF\n`,
    'latin1',
  );
}
