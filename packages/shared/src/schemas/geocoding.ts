import { z } from 'zod';
import { createTextSchema, type Coordinates } from './common.ts';

export const geocodingQuerySchema = z.object({ address: createTextSchema(300).min(1) });

export interface AddressMatch extends Coordinates {
  address: string;
  /** The credit that the geocoder's licence requires beside the result. */
  attribution?: string;
}
