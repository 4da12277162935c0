import type { Markup } from './markup';

/** TrueType files in base64. A phone's print engine loads nothing from outside the page. */
export type EmbeddedFonts = Record<'regular' | 'strong' | 'mono', string>;

const INK = '#26211a';
const MUTED = '#625a4c';
const RULE = '#d9d1c0';
const ACCENT = '#a33722';
const TEXT_FACE = `'Invoice Text', 'Helvetica Neue', Arial, sans-serif`;
const LABEL_FACE = `'Invoice Label', ui-monospace, monospace`;

const SHEET = `
* { box-sizing: border-box; margin: 0; }
html { background: #fff; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { padding: 0 16mm; color: ${INK}; font: 9.5pt/1.4 ${TEXT_FACE}; font-variant-numeric: tabular-nums; overflow-wrap: anywhere; }
@media screen { body { max-width: 210mm; min-height: 297mm; margin: auto; padding: 16mm; } }
b, .name { font-weight: 600; }
i { color: ${MUTED}; font-size: 7.5pt; font-style: normal; font-weight: 400; }
h1, h2, th { font: inherit; }
h2, figcaption { color: ${ACCENT}; font: 7pt/1.6 ${LABEL_FACE}; letter-spacing: .06em; text-transform: uppercase; }
h2 i { font-size: inherit; }
h2 i::before { content: '/ '; }
.typed { white-space: pre-line; }

header { display: flex; justify-content: space-between; align-items: flex-end; gap: 10mm; padding-bottom: 5mm; border-bottom: .7mm solid ${ACCENT}; }
h1 { flex: none; color: ${ACCENT}; font-size: 13pt; font-weight: 600; }
h1 i { font-size: 10pt; }
h1 b { display: block; color: ${INK}; font-size: 30pt; line-height: 1.1; letter-spacing: -.02em; font-variant-numeric: normal; }
header div { text-align: right; }
header .name { font-size: 13pt; line-height: 1.25; }
.stamp { display: inline-block; margin-top: 2mm; padding: 1mm 4mm; border: .4mm solid; border-radius: 5mm; font-size: 11pt; font-weight: 600; }
.stamp i { color: inherit; font-size: 9pt; }
.void { color: #a81f3d; }
.paid { color: #1f6a4e; }

.parties { display: flex; gap: 10mm; margin-top: 7mm; }
.parties > div { flex: 1; }
.parties .name { margin-top: 1mm; font-size: 11pt; }
.ids { margin-top: 1.5mm; }
.ids .term { margin-right: 1mm; }
.facts { display: flex; justify-content: space-between; gap: 6mm; margin: 7mm 0; padding: 3.5mm 5mm; border-radius: 3mm; background: #f8f3e8; }
.facts b { font-size: 10.5pt; }

table { width: 100%; border-collapse: collapse; }
tr, .summary, .payment, footer { break-inside: avoid; }
th, td { padding: 1.8mm 0 1.8mm 6mm; text-align: left; vertical-align: top; white-space: nowrap; }
th:first-child, td:first-child { padding-left: 0; }
th { border-bottom: .3mm solid ${INK}; font-size: 8.5pt; font-weight: 600; line-height: 1.25; }
th i { display: block; }
td { border-bottom: .2mm solid ${RULE}; }
td .term i::before { content: '\\A'; white-space: pre; }
.wide { width: 100%; white-space: normal; }
.figure { text-align: right; }
.lines tbody tr:last-child { break-after: avoid; }

.summary { display: flex; align-items: flex-start; gap: 10mm; padding-top: 4mm; }
.notes { flex: 1; font-size: 8.5pt; }
.notes p { margin: 1mm 0 2mm; }
.notes p i { display: block; }
.totals { flex: none; min-width: 76mm; }
.totals p { display: flex; justify-content: space-between; align-items: baseline; gap: 6mm; padding: .8mm 0; }
.totals .gross { margin-top: 1.5mm; padding-top: 2mm; border-top: .3mm solid ${INK}; font-size: 11pt; font-weight: 600; }
.totals .gross:first-child { margin-top: 0; padding-top: 0; border: 0; }
.gross b { font-size: 18pt; font-variant-numeric: normal; }

.payment { display: flex; align-items: center; gap: 4mm; margin-top: 7mm; padding: 2mm 2mm 2.5mm; border: .2mm solid ${RULE}; border-radius: 3mm; }
.payment > div { flex: 1; }
figure { flex: none; text-align: center; }
svg { display: block; }
figcaption { color: ${MUTED}; }
dl { display: grid; grid-template-columns: max-content 1fr; align-items: baseline; gap: 1mm 4mm; margin-top: 2mm; font-size: 9pt; }
dt { font-size: 8pt; }
footer { margin-top: 5mm; color: ${MUTED}; font-size: 7.5pt; }

.annex { padding-top: 8mm; font-size: 8.5pt; break-inside: avoid; }
.annex td { padding-top: 1.1mm; padding-bottom: 1.1mm; }
.site, .times { white-space: normal; overflow-wrap: break-word; }
.site { max-width: 70mm; }
.annex > p { margin-top: 3mm; }
.annex > p i { display: block; }
article + article { break-before: page; }
`;

function fontFace(family: string, weight: number, base64: string): string {
  const source = `url(data:font/ttf;base64,${base64})`;
  return `@font-face { font-family: '${family}'; font-weight: ${weight}; src: ${source}; }`;
}

/** `label` is a number or dates, never typed text, so it is safe inside a style sheet. */
export function styles(label: string, fonts?: EmbeddedFonts): Markup {
  const faces = fonts && [
    fontFace('Invoice Text', 400, fonts.regular),
    fontFace('Invoice Text', 600, fonts.strong),
    fontFace('Invoice Label', 400, fonts.mono),
  ];
  // The side margins are the body's, since iOS may ignore those of `@page`.
  const pageBox = `@page { size: A4; margin: 16mm 0;
    @bottom-right { padding-right: 16mm; content: '${label} · ' counter(page) ' / ' counter(pages); color: ${MUTED}; font: 7.5pt ${TEXT_FACE}; }
  }`;
  return { source: `<style>${[...(faces ?? []), pageBox, SHEET].join('\n')}</style>` };
}
