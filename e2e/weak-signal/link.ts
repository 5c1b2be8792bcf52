import { once } from 'node:events';
import { createServer, request as requestTo, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

export type Fault = 'request lost' | 'reply lost' | 'reply slow';

const isSettling = (url: string) => /^\/writes\/settle|settle=true/.test(url);

// Marking something as seen is silent, and is simply done again at the next visit.
const isWrite = ({ method, url = '' }: IncomingMessage) =>
  method !== 'GET' && !isSettling(url) && !url.endsWith('/seen');

/** A proxy between the browser and the server that does to one write what a weak signal does. */
export async function startLink(serverUrl: string) {
  let nextFault: Fault | undefined;
  let down = false;
  let releaseReply = () => {};

  const link = {
    url: '',
    /** How many writes the browser has sent. */
    writes: 0,
    /** Hands the lost request to the server after all, and gives the status of the answer. */
    deliverLate: async (): Promise<number | undefined> => undefined,
    /** A loss also takes the link down until `recover`. */
    spoilNextWrite: (fault: Fault) => void (nextFault = fault),
    recover() {
      down = false;
      releaseReply();
    },
    stop() {
      proxy.close();
      proxy.closeAllConnections();
    },
  };

  async function forward({ method, url, headers }: IncomingMessage, body: Buffer) {
    const call = requestTo(serverUrl + url, { method, headers, agent: false }).end(body);
    const [answer] = (await once(call, 'response')) as [IncomingMessage];
    return { status: answer.statusCode, headers: answer.headers, body: await buffer(answer) };
  }

  async function carry(request: IncomingMessage) {
    const body = await buffer(request);
    if (/^\/app\b/.test(request.url ?? '')) return forward(request, body);
    let fault: Fault | undefined;
    if (isWrite(request)) {
      link.writes += 1;
      [fault, nextFault] = [nextFault, undefined];
    }
    if (fault === 'request lost') {
      link.deliverLate = async () => (await forward(request, body)).status;
      down = true;
    }
    if (down) return undefined;
    const released = fault === 'reply slow' && new Promise<void>((done) => (releaseReply = done));
    const answer = await forward(request, body);
    await released;
    if (fault !== 'reply lost') return answer;
    down = true;
    return undefined;
  }

  // A gateway's error page stands for a loss, since Chromium itself retries on a broken connection.
  const proxy = createServer(async (request, response) => {
    const answer = await carry(request).catch(() => undefined);
    response.writeHead(answer?.status ?? 504, answer?.headers).end(answer?.body);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  link.url = `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  return link;
}
