import type { Invoice, InvoiceLine } from '../api/invoices';
import {
  daysFlown,
  negated,
  netUnitPrice,
  PURPOSE_CODE,
  servicePeriodOf,
  type BookedDocument,
} from '../invoices';
import { parties } from './parties';
import { date, freeText, group, money, reference, value, type Xml } from './segments';
import { vatCategoryOf, vatOn } from './vat';

const DOCUMENT_TYPES = { invoice: '380', cancellation: '381' };
const ONE_PIECE = 'C62';
const CREDIT_TRANSFER = '30';

function heading({ kind, number, date: day, invoice }: BookedDocument): Xml {
  const service = servicePeriodOf(invoice, invoice.issueDate);
  const syntax = { D_0065: 'INVOIC', D_0052: 'D', D_0054: '01B', D_0051: 'UN' };
  return [
    group(
      'S_UNH',
      value('D_0062', number),
      group(
        'C_S009',
        Object.entries(syntax).map(([name, code]) => value(name, code)),
      ),
    ),
    group(
      'S_BGM',
      group('C_C002', value('D_1001', DOCUMENT_TYPES[kind])),
      group('C_C106', value('D_1004', number)),
    ),
    date('137', day),
    date('167', service.from),
    date('168', service.to),
  ];
}

function texts({ kind, invoice }: BookedDocument): Xml {
  const { ground, groundCode } = vatCategoryOf(invoice);
  return [
    freeText('DOC', 'urn:cen.eu:en16931:2017'),
    freeText('AGM', ground, groundCode),
    freeText('REG', invoice.issuer.invoiceFooter),
    freeText('GEN', invoice.note),
    kind === 'cancellation'
      ? freeText('GEN', invoice.voidReason)
      : [freeText('PMD', invoice.paymentPurpose), freeText('ALQ', PURPOSE_CODE)],
  ];
}

function references({ kind, invoice }: BookedDocument): Xml {
  if (kind === 'cancellation') {
    return group('G_SG1', reference('OI', invoice.number), date('384', invoice.issueDate));
  }
  return [
    group('G_SG1', reference('OI', invoice.replacesNumber)),
    group('G_SG1', reference('PQ', invoice.reference.replaceAll(' ', ''))),
  ];
}

function paymentTerms({ kind, date: day, invoice }: BookedDocument): Xml {
  const isToPay = kind === 'invoice';
  return [
    group('G_SG7', group('S_CUX', group('C_C504', value('D_6347', '2'), value('D_6345', 'EUR')))),
    group(
      'G_SG8',
      group('S_PAT', value('D_4279', '1')),
      date('13', isToPay ? invoice.dueDate : day),
      isToPay &&
        invoice.issuer.iban &&
        group('S_PAI', group('C_C534', value('D_4461', CREDIT_TRANSFER))),
    ),
  ];
}

/** A price is never negative, so a discount has a negative quantity. */
function item(invoice: Invoice, line: InvoiceLine, index: number): Xml {
  const days = daysFlown([line]);
  const name = days ? `${invoice.wording.flight.sl}, ${line.siteName}` : line.description;
  const qty = line.discount ? negated(line.qty) : line.qty;
  const price = invoice.pricesIncludeVat ? netUnitPrice(line, 6) : line.unitPrice;
  return group(
    'G_SG26',
    group('S_LIN', value('D_1082', String(index + 1))),
    group('S_IMD', value('D_7077', 'F'), group('C_C273', value('D_7008', name, 256))),
    group(
      'S_QTY',
      group('C_C186', value('D_6063', '47'), value('D_6060', qty), value('D_6411', ONE_PIECE)),
    ),
    days && [date('167', days.from), date('168', days.to)],
    group('G_SG27', money('203', line.net)),
    group('G_SG27', money('38', line.gross)),
    group(
      'G_SG29',
      group('S_PRI', group('C_C509', value('D_5125', 'AAA'), value('D_5118', price))),
    ),
    group('G_SG34', vatOn(vatCategoryOf(invoice), line.net, line.vat)),
  );
}

function totals(invoice: Invoice): Xml {
  const { netTotal, vatTotal, grossTotal } = invoice;
  const sums = [
    money('79', netTotal), // Of the lines
    money('389', netTotal), // Without VAT
    money('176', vatTotal),
    money('388', grossTotal), // With VAT
    money('9', grossTotal), // Due
  ];
  return [
    group('S_UNS', value('D_0081', 'D')),
    sums.map((sum) => group('G_SG50', sum)),
    group('G_SG52', vatOn(vatCategoryOf(invoice), netTotal, vatTotal)),
  ];
}

/** e-SLOG 2.0, Slovenia's syntax for EN 16931. A cancellation is a credit note: its amounts are positive. */
export function eslogXml(document: BookedDocument): string {
  const { invoice } = document;
  const message = group(
    'M_INVOIC',
    heading(document),
    texts(document),
    references(document),
    parties(invoice),
    paymentTerms(document),
    invoice.lines.map((line, index) => item(invoice, line, index)),
    totals(invoice),
  ).replace('<M_INVOIC>', '<M_INVOIC Id="data">');
  return `<?xml version="1.0" encoding="UTF-8"?>\n<Invoice xmlns="urn:eslog:2.00">${message}</Invoice>\n`;
}
