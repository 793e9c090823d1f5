import type { IncomingMessage, ServerResponse } from 'node:http';

import type { Kysely } from 'kysely';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import readBody from 'raw-body';

import { createGraphql } from './graphql';
import type { Identify } from './identity';
import { Refusal } from './refusal';
import type { Tables } from './tables';

const BODY_LIMIT_MB = 4;
const REQUESTS_A_MINUTE = 1200;

type Handler = (request: IncomingMessage, response: ServerResponse) => Promise<void>;

/** Lets a request reach GraphQL only with a good token, within the rate, and within the size. */
export function createSyncEndpoint(db: Kysely<Tables>, identify: Identify): Handler {
  const graphql = createGraphql(db);
  const limiter = new RateLimiterMemory({ points: REQUESTS_A_MINUTE, duration: 60 });

  return async (request, response) => {
    if (request.method !== 'POST') throw new Refusal(405, 'Use POST.');
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const space = token === undefined ? null : await identify(token);
    await limiter.consume(space ?? `address/${request.socket.remoteAddress}`).catch(() => {
      response.setHeader('retry-after', 60);
      throw new Refusal(429, `The limit is ${REQUESTS_A_MINUTE} requests a minute.`);
    });
    if (space === null) throw new Refusal(401, 'The token is missing or not valid.');

    const limits = { limit: `${BODY_LIMIT_MB}mb`, length: request.headers['content-length'], encoding: 'utf8' };
    const body = await readBody(request, limits).catch((error: { status?: number }) => {
      throw error.status === 413
        ? new Refusal(413, `A request holds at most ${BODY_LIMIT_MB} MB.`)
        : new Refusal(400, 'The request broke off.');
    });
    const headers = { 'content-type': 'application/json', accept: 'application/graphql-response+json' };
    const answer = await graphql.fetch(
      'http://localhost/graphql',
      { method: 'POST', headers, body },
      { caller: { space } },
    );
    response.writeHead(answer.status, { 'content-type': 'application/json; charset=utf-8' }).end(await answer.text());
  };
}
