import type { Coordinates } from '../schemas/common.ts';
import type { VolumeUnit } from '../schemas/company.ts';
import type { Order } from '../schemas/orders.ts';
import { getDistanceMeters } from './distance.ts';

/** About one full truck every 20 minutes. */
const USUAL_POUR_RATES: Record<VolumeUnit, string> = { m3: '24', yd3: '30' };

type SuggestedValues = Pick<Order, 'plant_id' | 'mix_id' | 'pour_rate'>;

interface SuggestionSources {
  volumeUnit: VolumeUnit;
  plants: (Coordinates & { id: string; active: boolean })[];
  mixes: { id: string; active: boolean }[];
  site?: Coordinates;
  latestSiteOrder?: SuggestedValues;
}

function suggestPlantId({ plants, site, latestSiteOrder }: SuggestionSources): string | undefined {
  const activePlants = plants.filter((plant) => plant.active);
  if (!site) return activePlants.length === 1 ? activePlants[0]?.id : undefined;
  const [nearestPlant] = activePlants.sort((a, b) => getDistanceMeters(a, site) - getDistanceMeters(b, site));
  return (activePlants.find(({ id }) => id === latestSiteOrder?.plant_id) ?? nearestPlant)?.id;
}

function suggestMixId({ mixes, latestSiteOrder }: SuggestionSources): string | undefined {
  const activeMixes = mixes.filter((mix) => mix.active);
  return activeMixes.find(({ id }) => activeMixes.length === 1 || id === latestSiteOrder?.mix_id)?.id;
}

/** The values of the site's latest order or, failing that, the nearest plant and the only mix. An id may be empty. */
export function suggestOrderValues(sources: SuggestionSources): SuggestedValues {
  return {
    plant_id: suggestPlantId(sources) ?? '',
    mix_id: suggestMixId(sources) ?? '',
    pour_rate: sources.latestSiteOrder?.pour_rate ?? USUAL_POUR_RATES[sources.volumeUnit],
  };
}
