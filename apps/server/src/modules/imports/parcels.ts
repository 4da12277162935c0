import { deflateRawSync, inflateRawSync } from 'node:zlib';

/**
 * A few hundred items as packed JSON. A long list crosses between threads as parcels, since its
 * objects would hold up the main thread, and its text would fill the memory of both.
 */
export type Parcel = Uint8Array;

const ITEMS_IN_A_PARCEL = 250;

// The copy leaves behind the larger buffer that zlib wrote into.
export const pack = (items: unknown[]): Parcel =>
  new Uint8Array(deflateRawSync(JSON.stringify(items), { level: 1 }));

export const jsonOf = (parcel: Parcel) => inflateRawSync(parcel).toString();

export function* unpacked<Item>(parcels: Parcel[]): Generator<Item> {
  for (const parcel of parcels) yield* JSON.parse(jsonOf(parcel)) as Item[];
}

export function packer() {
  const parcels: Parcel[] = [];
  const open: unknown[] = [];
  const seal = () => open.length > 0 && parcels.push(pack(open.splice(0)));
  return {
    add(item: unknown) {
      if (open.push(item) === ITEMS_IN_A_PARCEL) seal();
    },
    finish: (): Parcel[] => (seal(), parcels),
  };
}
