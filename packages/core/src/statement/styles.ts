const INK = '#26211a';
const MUTED = '#625a4c';
const RULE = '#d9d1c0';
const ACCENT = '#a33722';

// The side margins are the body's, since iOS may ignore those of `@page`.
export const STYLES = `<style>
@page { size: A4; margin: 16mm 0; @bottom-right { padding-right: 16mm; content: counter(page) ' / ' counter(pages); color: ${MUTED}; font: 7.5pt sans-serif; } }
body { margin: 0; padding: 0 16mm; background: #fff; color: ${INK}; font: 9.5pt/1.35 'Helvetica Neue', Arial, sans-serif; font-variant-numeric: tabular-nums; overflow-wrap: anywhere; }
i { color: ${MUTED}; font-size: 8pt; font-style: normal; font-weight: 400; }
h1 { margin: 0 0 5mm; padding-bottom: 4mm; border-bottom: .7mm solid ${ACCENT}; font-size: 22pt; line-height: 1.15; }
h1 i { display: block; font-size: 11pt; }
h2 { margin: 6mm 0 1mm; color: ${ACCENT}; font-size: 10.5pt; break-after: avoid; }
p { margin: 1.5mm 0; }
dl { display: grid; grid-template-columns: 42mm 1fr; gap: 1mm 4mm; margin: 0; }
dd { margin: 0; font-weight: 600; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
tr, .signing { break-inside: avoid; }
th, td { padding: 1mm 0 1mm 2mm; border-bottom: .2mm solid ${RULE}; text-align: right; vertical-align: top; }
th { font-size: 8.5pt; }
th ~ td { white-space: nowrap; }
thead tr:last-child th { border-bottom-color: ${INK}; }
th[scope=row], .list th, .list td { padding-left: 0; font-size: inherit; text-align: left; }
th[scope=row] { font-weight: 400; }
thead i, .under i { display: block; }
.names { width: 34%; }
.total th, .total td { border-top: .3mm solid ${INK}; border-bottom: 0; font-weight: 600; }
.signing { margin-top: 8mm; }
.signing div { display: flex; gap: 14mm; margin-top: 15mm; }
.signing span { flex: 1; padding-top: 1mm; border-top: .3mm solid ${INK}; }
.list { font-size: 8.5pt; break-before: page; }
.list th, .list td { padding: .6mm 2mm .6mm 0; }
.list .short { width: 19mm; }
.list tr > :last-child { padding-right: 0; text-align: right; }
</style>`;
