import type { FleetLoad } from '@pourpace/shared/schemas/fleet';

function getExpectedTime({ eta, scheduled_at }: FleetLoad): number {
  return Date.parse(eta?.arrives_at ?? scheduled_at);
}

/** Of the trucks that have left the plant, the one that is expected at the site first. */
export function findNextTruck(fleet: FleetLoad[]): FleetLoad | undefined {
  const travellingLoads = fleet.filter(({ phase }) => phase === 'on_the_way');
  return travellingLoads.sort((a, b) => getExpectedTime(a) - getExpectedTime(b))[0];
}
