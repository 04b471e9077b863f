import { z } from 'zod';
import { createChatModel, LENGTH_FIELDS } from './adapters/chatCompletions';
import type { Model } from './src/drafts/model';

type Env = Record<string, string | undefined>;

function address(...protocols: string[]): z.ZodURL {
  return z.url({
    protocol: new RegExp(`^(${protocols.join('|')})$`),
    error: `must be an address that starts with ${protocols.join(':// or ')}://`,
  });
}

export const portSchema = z.coerce
  .number('must be a number')
  .int()
  .min(0)
  .max(65_535);

export const listeningSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
});

const modelSchema = z.object({
  MODEL_URL: address('https', 'http'),
  MODEL_NAME: z.string(),
  MODEL_KEY: z.string().optional(),
  MODEL_PROVIDER: z.string().optional(),
  MODEL_LENGTH_FIELD: z.enum(LENGTH_FIELDS).optional(),
});

const proxySchema = z
  .union([
    z.ipv4(),
    z.ipv6(),
    z.cidrv4(),
    z.cidrv6(),
    z.enum(['loopback', 'linklocal', 'uniquelocal']),
  ])
  // Fastify refuses a range that holds every address.
  .refine(proxy => !proxy.endsWith('/0'));

const proxiesSchema = z
  .string()
  .refine(
    list =>
      list
        .split(',')
        .every(proxy => proxySchema.safeParse(proxy.trim()).success),
    "must be your proxies' IP addresses or ranges, or loopback, with commas between",
  );

export const serverSchema = z.object({
  ...listeningSchema.shape,
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  DATABASE_POOL_SIZE: z.coerce
    .number('must be a number')
    .int()
    .min(1)
    .optional(),
  AUTH_SECRET: z.string().min(32, 'must be at least 32 characters'),
  SMTP_URL: address('smtps', 'smtp'),
  MAIL_FROM: z.string().includes('@', { error: 'must hold an email address' }),
  ...modelSchema.shape,
  PHOTO_DIR: z.string(),
  TRUST_PROXY: proxiesSchema.optional(),
  LOG_LEVEL: z.enum(['error', 'warn', 'info']).default('info'),
});

/** Throws with one line for each setting that is missing or wrong, and never quotes a value. */
export function readSettings<Settings>(
  schema: z.ZodType<Settings>,
  env: Env,
): Settings {
  const given = Object.fromEntries(
    Object.entries(env).map(([name, value]) => [
      name,
      value?.trim() || undefined,
    ]),
  );
  const { data, error } = schema.safeParse(given);
  if (!error) return data;
  const lines = error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return given[name] ? `${name}: ${message}.` : `${name} is not set.`;
  });
  throw new Error(lines.join('\n'));
}

export function modelFromSettings(env: Env): Model {
  const settings = readSettings(modelSchema, env);
  return createChatModel({
    url: settings.MODEL_URL,
    name: settings.MODEL_NAME,
    key: settings.MODEL_KEY,
    provider: settings.MODEL_PROVIDER,
    lengthField: settings.MODEL_LENGTH_FIELD,
  });
}
