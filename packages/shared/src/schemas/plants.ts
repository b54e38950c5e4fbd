import { z } from 'zod';
import {
  createTextSchema,
  geofenceRadiusSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
} from './common.ts';

export const plantInputSchema = z.object({
  name: nameSchema,
  address: createTextSchema(300).optional(),
  lat: latitudeSchema,
  lng: longitudeSchema,
  geofence_m: geofenceRadiusSchema.optional(),
  active: z.boolean().optional(),
});
export type PlantInput = z.output<typeof plantInputSchema>;
export const newPlantSchema = plantInputSchema.extend({ id: idSchema.optional() });
export type NewPlant = z.output<typeof newPlantSchema>;
export const plantChangesSchema = plantInputSchema.partial();

export interface Plant extends Required<PlantInput> {
  id: string;
}
