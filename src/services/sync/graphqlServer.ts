import { ClientError, GraphQLClient } from 'graphql-request';

import { SyncRefusal, type PullReply, type PushReply, type SyncServer } from '@/domain/syncProtocol';

const TIMEOUT_MS = 15_000;

const REPLY = 'space since checkpoint serverTime rewound records';
const PULL = `query Pull($space: String, $since: String, $checkpoint: String) {
  reply: pull(space: $space, since: $since, checkpoint: $checkpoint) { ${REPLY} remaining }
}`;
const PUSH = `mutation Push($space: String!, $since: String, $checkpoint: String, $records: [JSON]!) {
  reply: push(space: $space, since: $since, checkpoint: $checkpoint, records: $records) { ${REPLY} refused { index field } }
}`;

export interface Credentials {
  token(): Promise<string | null>;
  /** Gets a fresh token, or null where the user must sign in again. Rejects if the provider can't be reached. */
  renew(): Promise<string | null>;
}

const statusOf = (error: unknown): number | null => (error instanceof ClientError ? error.response.status : null);

export function connectToServer(address: string, credentials: Credentials): SyncServer {
  const client = new GraphQLClient(`${address}/graphql`);

  async function send<T>(document: string, variables: object, token: string | null): Promise<T> {
    if (token === null) throw new SyncRefusal('signedOut');
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS);
    try {
      const requestHeaders = { authorization: `Bearer ${token}` };
      return (await client.request<{ reply: T }>({ document, variables, requestHeaders, signal: timeout.signal }))
        .reply;
    } catch (error) {
      const status = statusOf(error);
      if (status === 401 || status === 403) throw new SyncRefusal('signedOut');
      throw status === 409 ? new SyncRefusal('otherAccount') : error;
    } finally {
      clearTimeout(timer);
    }
  }

  async function request<T>(document: string, variables: object): Promise<T> {
    try {
      return await send<T>(document, variables, await credentials.token());
    } catch (error) {
      if (!(error instanceof SyncRefusal) || error.reason !== 'signedOut') throw error;
      return send<T>(document, variables, await credentials.renew());
    }
  }

  return {
    pull: (bookmark) => request<PullReply>(PULL, bookmark),
    push: (bookmark, records) => request<PushReply>(PUSH, { ...bookmark, records }),
  };
}
