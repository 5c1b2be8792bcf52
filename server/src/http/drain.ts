import type { FastifyInstance } from 'fastify';
import type { Socket } from 'node:net';

const SWEEP_MS = 50;

/**
 * Gives a function that closes the app as soon as its calls in flight are answered. On its own,
 * Node also waits for connections that are kept alive after such a call, and for those that a
 * browser opened ahead of need and never used.
 */
export function drainer(app: FastifyInstance): () => Promise<void> {
  const sockets = new Set<Socket>();
  app.server.on('connection', (socket: Socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });

  function sweep() {
    app.server.closeIdleConnections();
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  }

  return async () => {
    const timer = setInterval(sweep, SWEEP_MS);
    await app.close().finally(() => clearInterval(timer));
  };
}
