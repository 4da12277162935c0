import { statisticsApi } from '@tandem/core/api/statistics';
import { previousPeriod, summarise } from '@tandem/core/statistics';
import type { Api } from '../../http/api';
import { closePeriod, scopeOf, sumByDay, sumPeriod } from './queries';

export function statisticsRoutes(api: Api): void {
  api.serve(statisticsApi.get, async (call) => {
    const scope = scopeOf(call, call.query.operatorId);
    const period = await closePeriod(call, scope, call.query);
    return summarise(period, {
      ...(await sumPeriod(call, scope, period)),
      previousDays: await sumByDay(call, scope, previousPeriod(period)),
    });
  });
}
