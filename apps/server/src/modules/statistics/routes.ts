import { equipmentApi } from '@tandem/core/api/equipment';
import { statisticsApi } from '@tandem/core/api/statistics';
import { localDate } from '@tandem/core/dates';
import { previousPeriod, summarise } from '@tandem/core/statistics';
import type { Api } from '../../http/api';
import { assertAdmin } from '../operators';
import { closePeriod, sumFlights } from './queries';
import { usageSinceInspection } from './usage';

export function statisticsRoutes(api: Api): void {
  api.serve(statisticsApi.get, async (call) => {
    const { operatorId, soFar } = call.query;
    if (operatorId) assertAdmin(call, operatorId);
    const period = await closePeriod(call, call.query);
    const today = localDate(call.now, call.caller.profile.timezone);
    const previous = previousPeriod(period, soFar ? today : undefined);
    return summarise(period, await sumFlights(call, operatorId, period, previous));
  });

  api.serve(equipmentApi.usage, (call) => usageSinceInspection(call, call.params.id));
}
