import type { PilotDocument } from '../api/documents';
import { formatDate } from '../dates';
import { joined } from '../fields';
import { html } from '../invoice-pages/markup';
import { documentName } from './series';

/** One A4 page with a document's details and its scans, which are given as `data:` addresses. */
export function documentPage(document: PilotDocument, holder: string, scans: readonly string[]) {
  const name = documentName(document);
  const validity = document.expiresOn
    ? `Valid through ${formatDate(document.expiresOn)}`
    : 'No expiry';
  const details = joined(holder, document.number, validity);
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${name}</title>
        <style>
          @page {
            size: A4;
            margin: 15mm;
          }
          body {
            margin: 0;
            font: 11pt sans-serif;
          }
          img {
            display: block;
            max-width: 100%;
            max-height: ${scans.length > 1 ? 105 : 220}mm;
            margin: 6mm auto 0;
            break-inside: avoid;
          }
        </style>
      </head>
      <body>
        <h1>${name}</h1>
        <p>${details}</p>
        ${scans.map((scan) => html`<img alt="Scan" src="${scan}" />`)}
      </body>
    </html>`;
  return { name: `${name} ${holder}`, html: page.source };
}
