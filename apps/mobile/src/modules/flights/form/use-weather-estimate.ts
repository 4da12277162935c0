import { isApiError } from '@tandem/core/api/errors';
import { WEATHER_FIELDS } from '@tandem/core/api/flights';
import { weatherApi } from '@tandem/core/api/weather';
import { startOf, weatherRequestFor } from '@tandem/core/flights';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { callInBackground } from '@/data/client';
import { useSites } from '@/modules/sites';
import { isOffline } from '@/theme/feedback/failure';
import type { FlightForm } from './flight-form';

function whyNoEstimate(error: unknown, sequel: string) {
  if (isApiError(error, 'weatherNotSetUp', 'noWeather')) return error.message;
  return `${isOffline(error) ? 'No connection' : 'No estimate yet'}${sequel}`;
}

/** Fills the weather that the pilot has not typed, for the form's place and time. */
export function useWeatherEstimate({ control, getValues, setValue }: FlightForm, timezone: string) {
  const [siteId, date, time, shownAt, estimating, typed] = useWatch({
    control,
    name: ['siteId', 'date', 'time', 'shownAt', 'estimating', 'typedWeather'],
  });
  const site = useSites().find(({ id }) => id === siteId);
  const startAt = date && time && startOf({ date, time }, timezone, shownAt);
  const body = startAt ? weatherRequestFor(site, startAt) : undefined;
  const [refusal, setRefusal] = useState<string>();

  const { data, error, refetch } = useQuery({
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

  const unplaced = startAt ? 'This site has no coordinates' : 'Filled in once a time is chosen';
  const lacking = body ? undefined : site ? unplaced : 'Filled in once a site is chosen';

  /** Gives up no value until there is another to put in its place. */
  async function estimateAgain() {
    const answer = await refetch();
    const estimate = answer.error ? null : answer.data;
    setRefusal(estimate ? undefined : (lacking ?? whyNoEstimate(answer.error, '')));
    if (!estimate) return;
    setValue(
      'typedWeather',
      typed.filter((name) => estimate[name] === null),
    );
    setValue('estimating', true, { shouldDirty: true });
  }

  const waiting = error ? whyNoEstimate(error, '. It is filled in later') : 'Looking it up…';
  const isOpen = estimating && !data && typedCount < WEATHER_FIELDS.length;
  return {
    /** A few words on why there is no estimate, while there is none. */
    whyNone: isOpen ? (lacking ?? waiting) : undefined,
    estimateAgain,
    /** Why that brought none. */
    refusal,
  };
}
