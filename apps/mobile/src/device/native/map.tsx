import type { MapService } from '../map';

// TODO
export const googleMap: MapService = {};
