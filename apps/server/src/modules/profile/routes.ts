import { profileApi } from '@tandem/core/api/profile';
import { updateById } from '../../adapters/database/rows';
import type { Api } from '../../http/api';
import { profileReply } from './reply';
import { profiles } from './tables';

export function profileRoutes(api: Api): void {
  api.serve(profileApi.get, async ({ caller, now }) => profileReply(caller.profile, now));

  api.serve(profileApi.update, async ({ db, caller, body, now }) =>
    profileReply(await updateById(db, profiles, caller.id, body), now),
  );
}
