import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';

/** Stands between a server and PostgreSQL, like a network that can lose everything in silence. */
export async function startRelay(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets: Socket[] = [];

  const relay = createServer((near) => {
    const far = connect(target);
    for (const socket of [near, far]) sockets.push(socket.on('error', () => socket.destroy()));
    near.pipe(far).pipe(near);
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  onTestFinished(() => {
    relay.close();
    for (const socket of sockets) socket.destroy();
  });

  url.host = `127.0.0.1:${relay.address().port}`;
  return {
    url: url.href,
    /** The open connections never carry another byte, and are not closed. New ones work. */
    silence: () => sockets.forEach((socket) => socket.unpipe().pause()),
  };
}
