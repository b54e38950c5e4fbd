import type { MapService } from '@pourpace/mobile/src/device/map';

// TODO
export const gridMap: MapService = {};
