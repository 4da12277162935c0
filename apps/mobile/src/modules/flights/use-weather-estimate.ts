import { isApiError } from '@tandem/core/api/errors';
import { weatherApi } from '@tandem/core/api/weather';
import { startOf, weatherRequestFor } from '@tandem/core/flights';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { callInBackground } from '@/data/client';
import { useSites } from '@/modules/sites';
import { isOffline } from '@/theme/feedback/failure';
import { type FlightForm, WEATHER_FIELDS } from './use-flight-form';

function whyNoEstimate(error: unknown) {
  if (isApiError(error, 'weatherNotSetUp', 'noWeather')) return error.message;
  return `${isOffline(error) ? 'No connection' : 'No estimate yet'}. It is filled in later`;
}

/**
 * Fills the weather that the pilot has not typed, for the form's place and time. Gives a few
 * words on why there is no estimate, while there is none.
 */
export function useWeatherEstimate({ control, getValues, setValue }: FlightForm, timezone: string) {
  const [siteId, date, time, shownAt, estimating, typed] = useWatch({
    control,
    name: ['siteId', 'date', 'time', 'shownAt', 'estimating', 'typedWeather'],
  });
  const site = useSites().find(({ id }) => id === siteId);
  const startAt = date && time && startOf({ date, time }, timezone, shownAt);
  const body = startAt ? weatherRequestFor(site, startAt) : undefined;

  const { data, error } = useQuery({
    queryKey: [weatherApi.estimate.path, body],
    queryFn: () => (body ? callInBackground(weatherApi.estimate, { body }) : null),
    enabled: estimating && body !== undefined,
  });

  const typedCount = typed.length;
  useEffect(() => {
    if (!estimating) return;
    const open = WEATHER_FIELDS.filter((name) => !getValues('typedWeather').includes(name));
    for (const name of open) setValue(name, String(data?.[name] ?? ''));
    setValue(
      'weatherEstimated',
      open.some((name) => typeof data?.[name] === 'number'),
    );
  }, [data, estimating, typedCount, getValues, setValue]);

  if (!estimating || data) return undefined;
  if (!site) return 'Filled in once a site is chosen';
  if (!body) return startAt ? 'This site has no coordinates' : 'Filled in once a time is chosen';
  return error ? whyNoEstimate(error) : 'Looking it up…';
}
