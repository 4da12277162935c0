import { ApiError } from '@tandem/core/api/errors';
import { weatherApi } from '@tandem/core/api/weather';
import { estimateWeather } from '../../adapters/weather';
import type { Api } from '../../http/api';
import type { Services } from '../../services';

export function weatherRoutes(api: Api, { settings: { WEATHER_URL } }: Services): void {
  api.serveSlow(weatherApi.estimate, async ({ body }) => {
    if (!WEATHER_URL) throw new ApiError('weatherNotSetUp');
    return estimateWeather(WEATHER_URL, body);
  });
}
