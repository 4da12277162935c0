// Checks e-SLOG files of every kind against the official schema, which is not ours to ship.
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { memoryPages, validateXML } from 'xmllint-wasm';
import { VAT_PAYER } from '../../../../testing/invoices';
import { startStandIn } from '../../../../testing/stand-in';
import { exportedFiles, keepBooks } from './books';
import { brokenRules } from './en-16931';

/** As many as fit into the 30 days that a sign-in lasts. */
const SALES_OF_EACH_ISSUER = 110;
const ISSUERS = [
  VAT_PAYER,
  { ...VAT_PAYER, chargesVat: false, invoiceFooter: 'Ana Kovač s.p.\nMatična št. 8123456000' },
  { ...VAT_PAYER, vatId: null, businessName: 'Jadralno padalstvo & <polet> '.repeat(6) },
];

const folder = process.env.ESLOG_SCHEMA_DIR;
assert(folder, 'Set ESLOG_SCHEMA_DIR to the folder that holds eSLOG20_INVOIC_v200.xsd');
const read = async (fileName: string) => ({
  fileName,
  contents: await readFile(join(folder, fileName), 'utf8'),
});
const schema = await read('eSLOG20_INVOIC_v200.xsd');
const preload = await read('xmldsig-core-schema.xsd');

const server = await startStandIn();
try {
  for (const details of ISSUERS) {
    server.clock.set('2027-07-31T10:00:00Z');
    const pilot = await server.signIn({ ...details, paidUntil: '2030-01-01T00:00:00Z' });
    await keepBooks(server, pilot, SALES_OF_EACH_ISSUER);
    const { 'register.csv': register, ...files } = await exportedFiles(pilot);
    const xml = Object.entries(files).map(([fileName, contents]) => ({ fileName, contents }));

    const maxMemoryPages = 256 * memoryPages.MiB;
    const { valid, rawOutput } = await validateXML({ xml, schema, preload, maxMemoryPages });

    assert(valid, rawOutput);
    assert.deepEqual(Object.values(files).flatMap(brokenRules), []);
    console.log(`${xml.length} files are valid`);
  }
} finally {
  await server.close();
}
