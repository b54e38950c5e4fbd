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
export const newTruckSchema = truckInputSchema.extend({ id: idSchema.optional() });
export type NewTruck = z.output<typeof newTruckSchema>;
export const truckChangesSchema = truckInputSchema.partial();

export const unfinishedLoadQuerySchema = z
  .object({ truck_id: idSchema.optional(), driver_id: idSchema.optional() })
  .refine((query) => Boolean(query.truck_id) !== Boolean(query.driver_id), {
    path: ['truck_id'],
    message: 'Expected exactly one of truck_id and driver_id',
  });
export type UnfinishedLoadQuery = z.output<typeof unfinishedLoadQuerySchema>;

export interface Truck extends Required<TruckInput> {
  id: string;
}
