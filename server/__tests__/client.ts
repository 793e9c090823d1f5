import { connectToServer } from '@/services/sync/graphqlServer';

export const START = { space: null, since: null, checkpoint: null };

/** The app's own client, with a token that can't be renewed. */
export const clientOf = (server, token = server.key) =>
  connectToServer(server.origin, { token: async () => token, renew: async () => null });

export const bookmarkOf = ({ space, since, checkpoint }) => ({ space, since, checkpoint });

export async function pullAll(client, from = START) {
  const records = [];
  let reply = { ...from, remaining: 1 };
  while (reply.remaining > 0) {
    reply = await client.pull(bookmarkOf(reply));
    records.push(...reply.records);
  }
  return { records, bookmark: bookmarkOf(reply) };
}

export const pushFresh = async (client, records) => client.push(bookmarkOf(await client.pull(START)), records);
