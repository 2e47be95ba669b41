import rateLimit from '@fastify/rate-limit';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { DAY_MS } from '../play/dates.js';
import { refusal } from './refusal.js';

const MOST_BYTES_A_DAY = 40e6;
// Some proxies forward '192.0.2.1:4711' or '[2001:db8::1]:4711', with a new port for each connection.
const WITH_PORT = /^(?:([\d.]+):\d+|\[(.+)\](?::\d+)?)$/;

/** The same for all calls of one client. */
export const addressOf = (request) => rateLimit.normalizeIP(request.ip.replace(WITH_PORT, '$1$2'));

/** Gives `charge(key, bytes)`, which refuses once an address has added its share to the database that day. */
export function createStorageLimit(scale) {
  const limiter = new RateLimiterMemory({ points: MOST_BYTES_A_DAY * scale, duration: DAY_MS / 1000 });
  return (key, bytes) =>
    limiter.consume(key, bytes).catch(() => {
      throw refusal(429, 'This address has stored too much today.');
    });
}
