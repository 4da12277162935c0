import { oneLine } from '../payment-payloads';

/** Written elements. What is absent is left out, and so is an element with nothing in it. */
export type Xml = string | false | null | undefined | readonly Xml[];

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };

function joined(content: Xml): string {
  return typeof content === 'string' ? content : content ? content.map(joined).join('') : '';
}

export function group(name: string, ...children: Xml[]): string {
  const inner = joined(children);
  return inner && `<${name}>${inner}</${name}>`;
}

/** XML can hold neither control characters nor the last two of the basic plane. */
const writable = (text: string) => oneLine(text.replace(/[\ufffe\uffff]/g, ''));

/** Text, cut to the length that the schema allows. */
export function value(name: string, text: string | null | undefined, maxLength = Infinity) {
  const cut = [...writable(text ?? '')].slice(0, maxLength).join('');
  return group(
    name,
    cut.replace(/[&<>]/g, (character) => ENTITIES[character] ?? character),
  );
}

/** Text that runs on in `name_2`, `name_3`…, broken between words where it can be. */
export function wrapped(name: string, text: string, width: number, maxParts: number): Xml {
  const part = new RegExp(`\\S.{0,${width - 1}}(?= |$)|\\S{${width}}`, 'gu');
  const parts = writable(text).match(part) ?? [];
  return parts
    .slice(0, maxParts)
    .map((each, index) => value(index === 0 ? name : `${name}_${index + 1}`, each));
}

export const date = (qualifier: string, day: string) =>
  group('S_DTM', group('C_C507', value('D_2005', qualifier), value('D_2380', day)));

export const money = (qualifier: string, amount: string) =>
  group('S_MOA', group('C_C516', value('D_5025', qualifier), value('D_5004', amount)));

export const reference = (qualifier: string, text: string | null) =>
  text && group('S_RFF', group('C_C506', value('D_1153', qualifier), value('D_1154', text, 70)));

export function freeText(subject: string, text: string | null | undefined, code?: string) {
  const parts = group('C_C108', wrapped('D_4440', text ?? '', 512, 5));
  return (
    parts && group('S_FTX', value('D_4451', subject), group('C_C107', value('D_4441', code)), parts)
  );
}
