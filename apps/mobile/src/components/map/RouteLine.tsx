import type { FleetLoad } from '@pourpace/shared/schemas/fleet';
import type { ReactNode } from 'react';
import { useLoadRoute } from '../../hooks/use-fleet';
import { useLiveTruck } from '../../hooks/use-live-positions';
import { useDevice } from '../../hooks/use-runtime';

/** The load's route so far, extended to its marker. */
export function RouteLine({ load }: { load: FleetLoad }): ReactNode {
  const { Line } = useDevice().map;
  const { data: route } = useLoadRoute(load.id);
  const { position } = useLiveTruck(load);
  if (!route || !position) return null;
  return <Line points={[...route, position]} color={load.status_color} />;
}
