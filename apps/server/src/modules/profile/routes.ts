import { invalidField } from '@tandem/core/api/errors';
import { profileApi } from '@tandem/core/api/profile';
import { taxNumberClash } from '@tandem/core/tax';
import { updateById } from '../../adapters/database/rows';
import type { Api } from '../../http/api';
import { profileReply } from './reply';
import { profiles } from './tables';

export function profileRoutes(api: Api): void {
  api.serve(profileApi.get, async ({ caller, now }) => profileReply(caller.profile, now));

  api.serve(profileApi.update, async ({ db, caller, body, now }) => {
    const changed = await updateById(db, profiles, caller.id, body);
    const clash = (body.vatId ?? body.taxNumber) && taxNumberClash(changed);
    if (clash) throw invalidField(body.taxNumber ? 'taxNumber' : 'vatId', clash);
    return profileReply(changed, now);
  });
}
