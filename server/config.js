import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import * as z from 'zod';

const whole = z.coerce.number().int();

const environment = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: whole.min(0).max(65535).default(8787),
    DATA_DIR: z.string().default(fileURLToPath(new URL('data', import.meta.url))),
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
    TOKEN_SECRET: z.string().min(32).optional(),
    PROXY_HOPS: whole.min(0).default(0),
    RATE_LIMIT_SCALE: whole.min(1).default(1),
  })
  .refine((env) => !env.DATABASE_URL || env.TOKEN_SECRET, {
    path: ['TOKEN_SECRET'],
    error: 'Needed with DATABASE_URL, and the same for every copy',
  });

function generatedSecret(dataDir) {
  const file = join(dataDir, 'token-secret');
  if (!existsSync(file)) {
    writeFileSync(`${file}.new`, randomBytes(32).toString('hex'), { mode: 0o600, flush: true });
    renameSync(`${file}.new`, file);
  }
  return readFileSync(file, 'utf8');
}

/** Reads the settings, and prepares DATA_DIR when SQLite is to be used. Throws a message that names any bad setting. */
export function readConfig(variables) {
  const { data: env, error } = environment.safeParse(
    Object.fromEntries(Object.entries(variables).filter(([, value]) => value !== '')),
  );
  if (error) throw new Error(z.prettifyError(error));
  if (!env.DATABASE_URL) mkdirSync(env.DATA_DIR, { recursive: true, mode: 0o700 });
  return {
    host: env.HOST,
    port: env.PORT,
    databaseUrl: env.DATABASE_URL,
    sqliteFile: join(env.DATA_DIR, 'puzzles.sqlite'),
    tokenSecret: env.TOKEN_SECRET ?? generatedSecret(env.DATA_DIR),
    proxyHops: env.PROXY_HOPS,
    rateLimitScale: env.RATE_LIMIT_SCALE,
  };
}
