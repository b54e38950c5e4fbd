import type { Geofence } from '@pourpace/shared/rules/geofence';
import { geofenceRadiusSchema, type Coordinates } from '@pourpace/shared/schemas/common';
import { useMemo } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

export const DEFAULT_GEOFENCE_METERS = 200;

/** The fields that the plant and site forms share. */
export interface PinValues {
  name: string;
  address: string;
  /** Null without a pin, and NaN while the typed coordinates are unreadable. */
  lat: number | null;
  lng: number | null;
  geofence_m: number | null;
}

/** The pin of the enclosing form, or null if it has none. The radius is 0 while the typed one is invalid. */
export function usePin(): Geofence | null {
  const [lat, lng, radius] = useWatch<PinValues, ['lat', 'lng', 'geofence_m']>({ name: ['lat', 'lng', 'geofence_m'] });
  return useMemo(() => {
    if (typeof lat !== 'number' || typeof lng !== 'number' || Number.isNaN(lat)) return null;
    return { lat, lng, geofence_m: geofenceRadiusSchema.catch(0).parse(radius) };
  }, [lat, lng, radius]);
}

export function useSetPin(): (coordinates: Coordinates | null) => void {
  const { setValue, clearErrors } = useFormContext<PinValues>();
  return (coordinates) => {
    setValue('lat', coordinates?.lat ?? null, { shouldDirty: true });
    setValue('lng', coordinates?.lng ?? null, { shouldDirty: true });
    clearErrors(['lat', 'lng']);
  };
}
