import type { PilotDocument } from '../api/documents';
import { formatDate } from '../dates';
import { joined } from '../fields';
import { html } from '../invoice-pages/markup';
import { documentName } from './series';

/** iOS prints a CSS pixel as 0.8 points instead of 0.75, and within margins of its own. */
const CONTENT_HEIGHT_MM = 215;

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
            display: flex;
            flex-direction: column;
            height: ${CONTENT_HEIGHT_MM}mm;
            margin: 0;
            font: 11pt sans-serif;
            overflow-wrap: anywhere;
          }
          h1,
          p {
            margin: 0 15px 2mm;
          }
          img {
            flex: 1 1 0;
            width: 100%;
            min-height: 0;
            margin-top: 4mm;
            object-fit: contain;
            object-position: top;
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
