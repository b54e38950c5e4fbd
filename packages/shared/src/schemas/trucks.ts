import { z } from 'zod';
import { createDecimalSchema, createTextSchema, idSchema } from './common.ts';

export const drumVolumeSchema = createDecimalSchema({ minimum: 0.01, maximum: 999.99, scale: 2 });

export const truckInputSchema = z.object({
  plate: createTextSchema(20).min(1),
  capacity: drumVolumeSchema,
  plant_id: idSchema.nullish(),
  default_driver_id: idSchema.nullish(),
  active: z.boolean().optional(),
});
export type TruckInput = z.output<typeof truckInputSchema>;
export const truckChangesSchema = truckInputSchema.partial();

export interface Truck extends Required<TruckInput> {
  id: string;
}
