import { resolve } from 'node:path';
import { z } from 'zod';

const address = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

function readTrustProxy(typed: string) {
  if (/^(off|false|no|0)$/i.test(typed)) return false;
  // Trusting every hop would let a caller choose their own address, so "on" means one proxy.
  const hops = /^(on|true|yes)$/i.test(typed) ? 1 : Number(/^\d$/.exec(typed)?.[0]);
  if (hops) return (_address: string, hop: number) => hop < hops;
  const proxies = typed.split(',').map((entry) => entry.trim());
  const valid = proxies.every((proxy) => address.safeParse(proxy).success && !/\/0$/.test(proxy));
  return valid ? proxies : undefined;
}

const portRule = 'must be a whole number from 0 to 65535';

const variables = z.object({
  HOST: z
    .union([z.ipv4(), z.ipv6(), z.hostname()], 'must be an IP address or a host name')
    // For this name Fastify adds a second listener, whose calls a shutdown does not wait for.
    .overwrite((host) => (host === 'localhost' ? '127.0.0.1' : host))
    .default('127.0.0.1'),
  PORT: z
    .string()
    .regex(/^\d+$/, portRule)
    .transform(Number)
    .refine((port) => port <= 65_535, portRule)
    .default(8080),
  // A settings file passes these on as they are, and the data would go to a folder named ~ or ".
  DATA_DIR: z
    .string()
    .regex(/^[^~$"']/, 'must be a plain path, with no ~, variable or quotes')
    .default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/database')
    // Such a password would be read as a port and a path, and then be quoted in an error.
    .refine(
      (url) => !/^\w+:\/\/[^@/]*:[^@]*[/?#][^@]*@/.test(url),
      'must percent-encode any /, ?, # or @ in its user name and password',
    )
    .optional(),
  TRUST_PROXY: z
    .string()
    .transform(readTrustProxy)
    .refine(
      (trust) => trust !== undefined,
      'must be on, off, the number of proxies, or their addresses separated by commas',
    )
    .default(false),
});

/** An empty variable counts as unset. A message never repeats a value, which may be secret. */
export function readSettings(environment: NodeJS.ProcessEnv) {
  const given = Object.keys(variables.shape).map((name) => [
    name,
    environment[name]?.trim() || undefined,
  ]);
  const { data, error } = variables.safeParse(Object.fromEntries(given));
  if (error) {
    throw new Error(
      error.issues.map(({ path, message }) => `${path.join()} ${message}.`).join(' '),
    );
  }
  return {
    host: data.HOST,
    port: data.PORT,
    dataDir: resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    trustProxy: data.TRUST_PROXY,
  };
}

export type Settings = ReturnType<typeof readSettings>;
