import type { CompanyInput, VolumeUnit } from '@pourpace/shared/schemas/company';
import { rawTimeZones } from '@vvo/tzdb';
import { getCalendars, getLocales } from 'expo-localization';
import { joinDetails } from '../../i18n/formatter';
import type { Option } from '../ui/OptionSheet';

const COUNTRY_NAMES = new Map(rawTimeZones.map((zone) => [zone.countryCode, zone.countryName]));

export function listCountryOptions(): Option[] {
  return Array.from(COUNTRY_NAMES, ([id, label]) => ({ id, label })).sort((first, second) =>
    first.label.localeCompare(second.label),
  );
}

/** "New York" for America/New_York. */
function getTimezoneCity(timezone: string): string {
  return timezone.slice(timezone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

/** The time zones of `country`, preceded by `selectedTimezone` if it is not one of them. */
export function listTimezoneOptions(country: string | null, selectedTimezone?: string): Option[] {
  const options = rawTimeZones
    .filter((zone) => zone.countryCode === country)
    .map((zone) => ({
      id: zone.name,
      label: joinDetails(getTimezoneCity(zone.name), zone.alternativeName),
      description: zone.mainCities.join(', '),
    }));
  if (!selectedTimezone || options.some(({ id }) => id === selectedTimezone)) return options;
  return [{ id: selectedTimezone, label: getTimezoneCity(selectedTimezone) }, ...options];
}

export function getUsualVolumeUnit(country: string | null): VolumeUnit {
  return country === 'US' ? 'yd3' : 'm3';
}

/** The country follows the phone's time zone first, because many phones outside the US have a US English locale. */
export function getRegionDefaults(): Omit<CompanyInput, 'name'> {
  const phoneTimezone = getCalendars()[0].timeZone ?? '';
  const zone = rawTimeZones.find(({ group }) => group.includes(phoneTimezone));
  const country = zone?.countryCode ?? getLocales()[0].regionCode ?? '';
  return { country, timezone: zone?.name ?? phoneTimezone, volume_unit: getUsualVolumeUnit(country) };
}
