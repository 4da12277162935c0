import { WEATHER_FIELDS, type WeatherField } from '@tandem/core/api/flights';
import {
  COMPASS_POINTS,
  compassName,
  DEGREES_PER_POINT,
  formFields,
  formatWeather,
} from '@tandem/core/flights';
import { WindIcon } from 'phosphor-react-native/src/icons/Wind';
import { useFormState, useWatch } from 'react-hook-form';
import { Button } from '@/theme/controls/Button';
import { Disclosure } from '@/theme/controls/Disclosure';
import { Notice } from '@/theme/feedback/Notice';
import { FieldPair } from '@/theme/fields/FieldShell';
import { PickerField } from '@/theme/fields/PickerField';
import { TextField } from '@/theme/fields/TextField';
import { Text } from '@/theme/content/Text';
import type { FlightForm } from './flight-form';
import { useWeatherEstimate } from './use-weather-estimate';

/** The compass points, and the exact bearing of an estimate that falls between them. */
function directionOptions(chosen: string) {
  const points = COMPASS_POINTS.map((_, index) => index * DEGREES_PER_POINT);
  const bearings = [...new Set([...points, ...(chosen ? [Number(chosen)] : [])])];
  return [
    { value: '', label: 'Not recorded' },
    ...bearings
      .sort((a, b) => a - b)
      .map((degrees) => ({ value: `${degrees}`, label: `${compassName(degrees)}, ${degrees}°` })),
  ];
}

const readable = (name: WeatherField, typed: string) =>
  formFields.shape[name].safeParse(typed).data ?? null;

export function WeatherFields({ form, timezone }: { form: FlightForm; timezone: string }) {
  const { control, getValues, setValue } = form;
  const { whyNone, estimateAgain, refusal } = useWeatherEstimate(form, timezone);
  const { errors } = useFormState({ control });
  const [wind, direction, temperature, estimated, estimating, typed] = useWatch({
    control,
    name: [...WEATHER_FIELDS, 'weatherEstimated', 'estimating', 'typedWeather'],
  });
  const summary = formatWeather({
    windKmh: readable('windKmh', wind),
    windDirDeg: readable('windDirDeg', direction),
    tempC: readable('tempC', temperature),
  });
  const origin = estimated ? 'Model estimate' : summary ? 'As typed' : 'Not recorded';

  const fieldOf = (name: WeatherField) => ({
    control,
    name,
    onEdit() {
      const set = WEATHER_FIELDS.filter(
        (each) => each === name || getValues('typedWeather').includes(each),
      );
      setValue('typedWeather', set);
      if (set.length === WEATHER_FIELDS.length) setValue('weatherEstimated', false);
    },
  });

  return (
    <Disclosure
      icon={WindIcon}
      title={summary ?? 'Weather'}
      detail={whyNone ?? `${origin} · tap to edit`}
      hasError={WEATHER_FIELDS.some((name) => errors[name])}
    >
      <FieldPair>
        <TextField {...fieldOf('windKmh')} kind="decimal" label="Wind, km/h" className="flex-1" />
        <TextField {...fieldOf('tempC')} kind="signed" label="Temperature, °C" className="flex-1" />
      </FieldPair>
      <PickerField
        {...fieldOf('windDirDeg')}
        label="Wind from"
        options={directionOptions(direction)}
      />
      {(!estimating || typed.length > 0) && (
        <Button compact variant="secondary" label="Use a new estimate" onPress={estimateAgain} />
      )}
      {refusal && <Notice tone="warning" message={`${refusal}. Your values stay.`} />}
      {estimated && <Text variant="detail">Weather data by Open-Meteo.com, CC BY 4.0.</Text>}
    </Disclosure>
  );
}
