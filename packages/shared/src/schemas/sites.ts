import { z } from 'zod';
import {
  createTextSchema,
  geofenceRadiusSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  searchQuerySchema,
} from './common.ts';

export const siteInputSchema = z.object({
  customer_id: idSchema,
  name: nameSchema,
  address: createTextSchema(300).optional(),
  lat: latitudeSchema,
  lng: longitudeSchema,
  geofence_m: geofenceRadiusSchema.optional(),
  instructions: createTextSchema(2000).optional(),
  contact_name: createTextSchema(120).optional(),
  contact_phone: createTextSchema(40).optional(),
  active: z.boolean().optional(),
});
export type SiteInput = z.output<typeof siteInputSchema>;
export const newSiteSchema = siteInputSchema.extend({ id: idSchema.optional() });
export type NewSite = z.output<typeof newSiteSchema>;
export const siteChangesSchema = siteInputSchema.omit({ customer_id: true }).partial();

export const siteQuerySchema = searchQuerySchema.extend({
  customer_id: idSchema.optional(),
  active: z.stringbool().optional(),
});
export type SiteQuery = z.output<typeof siteQuerySchema>;

export interface Site extends Required<SiteInput> {
  id: string;
}
