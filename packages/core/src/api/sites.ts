import { z } from 'zod';
import { timezone } from '../dates';
import { clearable, id, requiredText, wholeNumber } from '../fields';
import { byId, endpoint, pageOf } from './endpoint';

export const latitude = z.number().min(-90, 'From -90 to 90').max(90, 'From -90 to 90');
export const longitude = z.number().min(-180, 'From -180 to 180').max(180, 'From -180 to 180');
export const altitude = wholeNumber(-500, 9000, /\s*m$/i);

export const siteFields = z.object({
  name: requiredText(120, 'Enter the name of the site'),
  lat: clearable(latitude),
  lon: clearable(longitude),
  altitudeM: clearable(altitude),
  /** Left out, it comes from the coordinates, else the operator, else the profile. */
  timezone: timezone.optional(),
  /** Shares the site with an operator's members. For that operator's admins. */
  operatorId: clearable(id),
});

export const newSite = siteFields.extend({ id });
export const siteChanges = siteFields.extend({ archived: z.boolean() }).partial();

export const site = z.object({
  id: z.string(),
  ownerId: z.string().nullable(),
  operatorId: z.string().nullable(),
  name: z.string(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  altitudeM: z.number().nullable(),
  timezone: z.string(),
  archived: z.boolean(),
});
export type Site = z.output<typeof site>;

export const sitesApi = {
  list: endpoint({
    method: 'GET',
    path: '/sites',
    summary: "The pilot's sites and those of their operators, archived ones too",
    access: 'signedIn',
    reply: pageOf(site),
  }),
  create: endpoint({
    method: 'POST',
    path: '/sites',
    summary: 'Add a site',
    access: 'queuedEntry',
    body: newSite,
    reply: site,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/sites/:id',
    summary: 'Edit or restore a site',
    access: 'queuedEntry',
    params: byId,
    body: siteChanges,
    reply: site,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/sites/:id',
    summary: 'Archive a site. Its flights keep it',
    access: 'signedIn',
    params: byId,
  }),
};
