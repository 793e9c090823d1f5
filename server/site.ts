import type { IncomingMessage, RequestListener, ServerResponse } from 'node:http';

import { sql, type Kysely } from 'kysely';
import sirv from 'sirv';

import { LOOPBACK, type Config } from './config';
import type { Identify } from './identity';
import { Refusal, logFailure } from './refusal';
import { createSyncEndpoint } from './syncEndpoint';
import type { Tables } from './tables';

/** The build puts a hash of the content in these files' names. */
const NEVER_CHANGES = /^\/(_expo\/static|assets)\//;

function sendJson(response: ServerResponse, status: number, body: unknown): void {
  response.writeHead(status, { 'content-type': 'application/json; charset=utf-8' }).end(JSON.stringify(body));
}

/** Keeps other sites, and names that merely resolve to this computer, away from a one-person server. */
function refuseOutsiders({ headers: { host, origin }, socket }: IncomingMessage): void {
  const isOwnHost = [LOOPBACK, 'localhost'].some((name) => host === new URL(`http://${name}:${socket.localPort}`).host);
  if (!isOwnHost || (origin !== undefined && origin !== `http://${host}`)) {
    throw new Refusal(403, `This server answers only its own pages, at ${LOOPBACK}.`);
  }
}

/** Everything at the server's address: the web app, sync, the providers and the health check. */
export function createSite(
  { providers }: Config,
  db: Kysely<Tables>,
  identify: Identify,
  webRoot: string,
): RequestListener {
  const sync = createSyncEndpoint(db, identify);
  const files = sirv(webRoot, {
    single: true,
    etag: true,
    brotli: true,
    gzip: true,
    setHeaders: (response, path) =>
      response.setHeader(
        'cache-control',
        NEVER_CHANGES.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ),
  });
  // A provider's token endpoint is often on another host than its issuer.
  const reachable = providers.length === 0 ? [] : ['https:', ...providers.map(({ issuer }) => new URL(issuer).origin)];
  const headers = new Map([
    ['cache-control', 'no-store'],
    [
      'content-security-policy',
      `connect-src ${["'self'", ...reachable].join(' ')}; frame-ancestors 'none'; object-src 'none'; base-uri 'none'`,
    ],
    ['referrer-policy', 'no-referrer'],
    ['x-content-type-options', 'nosniff'],
  ]);

  async function route(request: IncomingMessage, response: ServerResponse): Promise<void> {
    response.setHeaders(headers);
    if (providers.length === 0) refuseOutsiders(request);
    const path = request.url?.split('?')[0];
    if (path === '/graphql') return sync(request, response);
    if (path === '/providers') return sendJson(response, 200, providers);
    if (path !== '/health') return files(request, response);
    await sql`select 1`.execute(db);
    sendJson(response, 200, { status: 'ok' });
  }

  return (request, response) => {
    route(request, response).catch((error: unknown) => {
      if (!(error instanceof Refusal)) logFailure('A request', error);
      const { status, message } =
        error instanceof Refusal ? error : new Refusal(503, 'The server can’t do that just now.');
      // Drains what was not read, or the caller would see a broken connection instead of the refusal.
      request.resume();
      if (response.headersSent) response.destroy();
      else sendJson(response, status, { errors: [{ message }] });
    });
  };
}
