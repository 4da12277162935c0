// EN 16931's rules for sums and VAT categories, read from the e-SLOG text alone.

const all = (xml: string, name: string) =>
  [...xml.matchAll(new RegExp(`<${name}>(.*?)</${name}>`, 'gs'))].map(([, inner = '']) => inner);

const one = (xml: string, name: string): string | undefined => all(xml, name)[0];

/** The first group of this name whose qualifier is `code`. */
const qualified = (xml: string, name: string, qualifier: string, code: string) =>
  all(xml, name).find((inner) => one(inner, qualifier) === code) ?? '';

const cents = (xml: string, code: string) =>
  Math.round(Number(one(qualified(xml, 'S_MOA', 'D_5025', code), 'D_5004')) * 100);

export function readEslog(xml: string) {
  const party = (role: string) => {
    const inner = qualified(xml, 'G_SG2', 'D_3035', role);
    const id = (code: string) => one(qualified(inner, 'S_RFF', 'D_1153', code), 'D_1154');
    const [name, country, ownId] = ['D_3036', 'D_3207', 'D_3039'].map((field) => one(inner, field));
    return { name, country, ownId, vatId: id('VA'), taxNumber: id('AHP') };
  };
  const vatOf = (inner: string) => ({
    category: one(inner, 'D_5305'),
    rate: one(inner, 'D_5278'),
    base: cents(inner, '125'),
    vat: cents(inner, '124'),
  });
  const totals = all(xml, 'G_SG50').join('');
  const exemption = qualified(xml, 'S_FTX', 'D_4451', 'AGM');
  return {
    type: one(xml, 'D_1001'),
    number: one(xml, 'D_1004'),
    original: one(qualified(xml, 'S_RFF', 'D_1153', 'OI'), 'D_1154'),
    dueDate: one(qualified(xml, 'S_DTM', 'D_2005', '13'), 'D_2380'),
    seller: party('SE'),
    buyer: party('BY'),
    ground: one(exemption, 'D_4440'),
    groundCode: one(exemption, 'D_4441'),
    lines: all(xml, 'G_SG26').map((inner) => ({
      name: one(inner, 'D_7008'),
      qty: Number(one(inner, 'D_6060')),
      price: Number(one(inner, 'D_5118')),
      net: cents(inner, '203'),
      ...vatOf(inner),
    })),
    breakdown: all(xml, 'G_SG52').map(vatOf),
    ofLines: cents(totals, '79'),
    net: cents(totals, '389'),
    vat: cents(totals, '176'),
    gross: cents(totals, '388'),
    due: cents(totals, '9'),
  };
}

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

/** The names of the rules that a file breaks. */
export function brokenRules(xml: string): string[] {
  const { seller, buyer, lines, breakdown, ground, groundCode, ...file } = readEslog(xml);
  const rules: Record<string, unknown> = {
    'BR-06, BR-07: both names': seller.name && buyer.name,
    'BR-09, BR-11: both countries': /^[A-Z]{4}$/.test(`${seller.country}${buyer.country}`),
    'BR-16, BR-25: named lines': lines.length > 0 && lines.every(({ name }) => name),
    'BR-27: no negative price': lines.every(({ price }) => price >= 0),
    'quantity × price': lines.every(
      ({ qty, price, net }) => Math.abs(qty * price * 100 - net) <= 1,
    ),
    'BR-CO-10': file.ofLines === sum(lines.map(({ net }) => net)),
    'BR-CO-13': file.net === file.ofLines,
    'BR-CO-14': file.vat === sum(breakdown.map(({ vat }) => vat)),
    'BR-CO-15': file.gross === file.net + file.vat,
    'BR-CO-16': file.due === file.gross,
    'BR-CO-18': lines.every((line) => breakdown.some(({ category }) => category === line.category)),
    'BR-CO-25': file.dueDate,
    'BR-CO-26': seller.vatId ?? seller.ownId,
  };
  for (const { category, rate, base, vat } of breakdown) {
    const covered = lines.filter((line) => line.category === category && line.rate === rate);
    const isTaxed = category === 'S';
    const isOutside = category === 'O';
    const ids = isOutside ? !seller.vatId && !buyer.vatId : (seller.vatId ?? seller.taxNumber);
    Object.assign(rules, {
      [`BR-${category}-02`]: ids && (category !== 'AE' || (seller.vatId && buyer.vatId)),
      [`BR-${category}-05`]: isTaxed ? Number(rate) > 0 : rate === (isOutside ? undefined : '0'),
      [`BR-${category}-08`]: base === sum(covered.map(({ net }) => net)),
      [`BR-${category}-09`]: isTaxed
        ? Math.abs(Math.round((base * Number(rate)) / 100) - vat) < 100
        : vat === 0,
      [`BR-${category}-10`]: Boolean(ground ?? groundCode) !== (isTaxed || category === 'Z'),
    });
  }
  return Object.keys(rules).filter((name) => !rules[name]);
}
