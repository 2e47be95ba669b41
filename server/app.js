import { createHmac } from 'node:crypto';
import cors from '@fastify/cors';
import jwt from '@fastify/jwt';
import rateLimit from '@fastify/rate-limit';
import fastify from 'fastify';
import * as z from 'zod';
import { addressOf, createStorageLimit } from './addresses.js';
import { deviceRoutes, openRoutes } from './routes.js';

const MAX_BODY_BYTES = 1024 * 1024;
const MAX_MESSAGE_LENGTH = 500;

export const validatorFor =
  ({ schema }) =>
  (input) => {
    // Listing every fault of a large body would hold up all other calls for many seconds.
    const { data, error } = z.safeParse(schema, input, { abortEarly: true });
    if (!error) return { value: data };
    const [{ path, message }] = error.issues;
    return { error: new Error(`${path.join('.') || 'body'}: ${message}`.slice(0, MAX_MESSAGE_LENGTH)) };
  };

function answerError(error, request, reply) {
  if (error.statusCode) return reply.code(error.statusCode).send({ error: error.message });
  // The route's pattern and the stack only: no address, token or body is ever logged.
  console.error(`${request.method} ${request.routeOptions.url}: ${error.stack}`);
  return reply.code(500).send({ error: 'The server failed. Try again.' });
}

export async function buildApp(db, { tokenSecret, proxyHops, rateLimitScale }) {
  const app = fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 30000,
    trustProxy: (address, hop) => hop < proxyHops,
  });
  const hash = (text) => createHmac('sha256', tokenSecret).update(text).digest('hex');
  const perMinute = (calls) => ({ rateLimit: { max: calls * rateLimitScale, timeWindow: 60000 } });
  const keyOf = (request) => hash(addressOf(request));
  const charge = createStorageLimit(rateLimitScale);

  app.decorateRequest('chargeBytes', function (bytes) {
    return charge(keyOf(this), bytes);
  });
  app.addHook('onSend', async (request, reply) => void reply.header('cache-control', 'no-store'));
  app.setValidatorCompiler(validatorFor);
  app.setErrorHandler(answerError);
  // Any origin may call: there are no cookies, and a token is sent only by the app that holds it.
  await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'DELETE'], maxAge: 7200 });
  await app.register(jwt, { secret: tokenSecret });
  await app.register(rateLimit, {
    ...perMinute(600).rateLimit,
    keyGenerator: keyOf,
  });
  await app.register(async (scope) => openRoutes(scope, { db, perMinute }));
  await app.register(async (scope) => deviceRoutes(scope, { db, perMinute, hash }));
  return app;
}
