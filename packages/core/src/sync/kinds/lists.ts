import { contactsApi } from '../../api/contacts';
import { equipmentApi } from '../../api/equipment';
import { sitesApi } from '../../api/sites';
import { addOnce, changing, creating, revise, target, type Rules } from './rule';

const NEW_SITE = { operatorId: null, lat: null, lon: null, altitudeM: null, archived: false };
const NEW_CONTACT = {
  address: null,
  vatId: null,
  usualFee: null,
  isPrivate: true,
  archived: false,
};
const NEW_EQUIPMENT = {
  operatorId: null,
  model: '',
  serial: '',
  lastInspection: null,
  nextInspection: null,
  retired: false,
};

/** Archiving and retiring go as deletes, which a read-only account may still do. */
function onlyPutsAway({ archived, retired, ...others }: { archived?: boolean; retired?: boolean }) {
  return (archived ?? retired) === true && Object.keys(others).length === 0;
}

/** A delete has no reply, so its result is the known item with the change. */
function edited<Item extends { id: string }>(
  known: Item[],
  { subjectId, fields }: { subjectId: string; fields: object },
) {
  return known.filter(({ id }) => id === subjectId).map((item) => ({ ...item, ...fields }));
}

function ownerOf(ownedByOperator: boolean | undefined, pilotId: string) {
  return ownedByOperator === undefined ? {} : { ownerId: ownedByOperator ? null : pilotId };
}

export const LIST_RULES: Rules<`${'add' | 'edit'}${'Site' | 'Contact' | 'Equipment'}`> = {
  addSite: {
    topic: 'sites',
    action: 'create',
    show: ({ subjectId: id, fields }, { sites, pilotId }) =>
      addOnce(sites, { ...NEW_SITE, ...fields, id, ownerId: pilotId }),
    send: async (write, { client }) => ({
      sites: [await client(sitesApi.create, creating(write))],
    }),
  },
  editSite: {
    topic: 'sites',
    action: 'edit',
    show: ({ subjectId, fields }, { sites }) =>
      revise(sites, subjectId, (site) => ({ ...site, ...fields })),
    send: async (write, { client, mirror }) => ({
      sites: onlyPutsAway(write.fields)
        ? await client(sitesApi.remove, target(write)).then(() => edited(mirror.sites, write))
        : [await client(sitesApi.update, changing(write))],
    }),
  },
  addContact: {
    topic: 'contacts',
    action: 'create',
    show: ({ subjectId: id, fields }, { contacts }) =>
      addOnce(contacts, { ...NEW_CONTACT, ...fields, id }),
    send: async (write, { client }) => ({
      contacts: [await client(contactsApi.create, creating(write))],
    }),
  },
  editContact: {
    topic: 'contacts',
    action: 'edit',
    show: ({ subjectId, fields }, { contacts }) =>
      revise(contacts, subjectId, (contact) => ({ ...contact, ...fields })),
    send: async (write, { client, mirror }) => ({
      contacts: onlyPutsAway(write.fields)
        ? await client(contactsApi.remove, target(write)).then(() => edited(mirror.contacts, write))
        : [await client(contactsApi.update, changing(write))],
    }),
  },
  addEquipment: {
    topic: 'equipment',
    action: 'create',
    show({ subjectId: id, fields: { ownedByOperator, ...fields } }, { equipment, pilotId }) {
      const ownerId = ownedByOperator ? null : pilotId;
      addOnce(equipment, { ...NEW_EQUIPMENT, ...fields, id, ownerId });
    },
    send: async (write, { client }) => ({
      equipment: [await client(equipmentApi.create, creating(write))],
    }),
  },
  editEquipment: {
    topic: 'equipment',
    action: 'edit',
    show({ subjectId, fields: { ownedByOperator, ...fields } }, { equipment, pilotId }) {
      const owner = ownerOf(ownedByOperator, pilotId);
      revise(equipment, subjectId, (item) => ({ ...item, ...fields, ...owner }));
    },
    send: async (write, { client, mirror: { equipment } }) => ({
      equipment: onlyPutsAway(write.fields)
        ? await client(equipmentApi.retire, target(write)).then(() => edited(equipment, write))
        : [await client(equipmentApi.update, changing(write))],
    }),
  },
};
