import { equipmentApi } from '@tandem/core/api/equipment';
import { statisticsApi } from '@tandem/core/api/statistics';
import { localDate } from '@tandem/core/dates';
import { previousPeriod, summarise } from '@tandem/core/statistics';
import type { Api } from '../../http/api';
import { closePeriod, scopeOf, sumByDay, sumBySourceAndPilot } from './queries';
import { usageSinceInspection } from './usage';

export function statisticsRoutes(api: Api): void {
  api.serve(statisticsApi.get, async (call) => {
    const scope = scopeOf(call, call.query.operatorId);
    const period = await closePeriod(call, scope, call.query);
    const today = localDate(call.now, call.caller.profile.timezone);
    const previous = previousPeriod(period, call.query.soFar ? today : undefined);
    return summarise(period, {
      ...(await sumBySourceAndPilot(call, scope, period)),
      days: await sumByDay(call, scope, period),
      previousPeriod: previous,
      previousDays: await sumByDay(call, scope, previous),
    });
  });

  api.serve(equipmentApi.usage, (call) => usageSinceInspection(call, call.params.id));
}
