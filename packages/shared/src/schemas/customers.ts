import { z } from 'zod';
import { createTextSchema, idSchema, nameSchema, searchQuerySchema } from './common.ts';

export const customerInputSchema = z.object({
  name: nameSchema,
  tax_id: createTextSchema(40).optional(),
  phone: createTextSchema(40).optional(),
  email: createTextSchema(254)
    .toLowerCase()
    .pipe(z.email().or(z.literal('')))
    .optional(),
  active: z.boolean().optional(),
});
export type CustomerInput = z.output<typeof customerInputSchema>;
export const newCustomerSchema = customerInputSchema.extend({ id: idSchema.optional() });
export type NewCustomer = z.output<typeof newCustomerSchema>;
export const customerChangesSchema = customerInputSchema.partial();

export const customerQuerySchema = searchQuerySchema.extend({ active: z.stringbool().optional() });
export type CustomerQuery = z.output<typeof customerQuerySchema>;

export interface Customer extends Required<CustomerInput> {
  id: string;
}
