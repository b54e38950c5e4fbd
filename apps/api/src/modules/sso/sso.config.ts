import { z } from 'zod';

export const ssoProvidersSchema = z
  .string()
  .default('[]')
  .transform((json): unknown => JSON.parse(json))
  .pipe(z.array(z.unknown()));
