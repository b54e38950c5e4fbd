import { z } from 'zod';
import { ssoProvidersSchema } from './modules/sso/sso.config.ts';

const httpUrlSchema = z.url({ protocol: /^https?$/ });

export const databaseConfigSchema = z.object({
  DATABASE_URL: z
    .string('Required: the postgres:// address of the database')
    .regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// address'),
});

export const configSchema = databaseConfigSchema
  .extend({
    JWT_SECRET: z.string('Required: a random string of at least 32 characters').min(32),
    HOST: z.string().default('0.0.0.0'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
    PUBLIC_URL: httpUrlSchema.optional(),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
    MAIL_FROM: z.string().default('Pourpace <pourpace@localhost>'),
    GEOCODER_URL: httpUrlSchema.optional(),
    PUSH_WEBHOOK_URL: httpUrlSchema.optional(),
    SSO_PROVIDERS: ssoProvidersSchema,
    POSITION_RETENTION_DAYS: z.coerce.number().int().min(1).max(36_500).optional(),
  })
  .refine((config) => config.SSO_PROVIDERS.length === 0 || config.PUBLIC_URL !== undefined, {
    path: ['PUBLIC_URL'],
    message: 'Required when SSO_PROVIDERS is set',
  });
export type Config = z.output<typeof configSchema>;

/** Parses the environment, treating an empty variable as unset. Exits with the list of invalid variables. */
export function readConfigOrExit<Output>(schema: z.ZodType<Output>): Output {
  const variables = Object.entries(process.env).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(variables));
  if (result.success) return result.data;
  console.error(`Invalid configuration (see .env.example):\n${z.prettifyError(result.error)}`);
  process.exit(1);
}
