import type { FastifyInstance } from 'fastify';
import type { Socket } from 'node:net';

const SWEEP_MS = 50;

/**
 * Gives a function that closes the app as soon as its calls in flight are answered, and cuts off
 * those that outlast `graceMs`, such as a stalled upload. On its own, Node also waits for
 * connections that are kept alive after a call, and for those that a browser opened and never used.
 */
export function drainer(app: FastifyInstance): (graceMs: number) => Promise<void> {
  const sockets = new Set<Socket>();
  app.server.on('connection', (socket: Socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });

  function sweep() {
    app.server.closeIdleConnections();
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  }

  return async (graceMs) => {
    const sweeping = setInterval(sweep, SWEEP_MS);
    const deadline = setTimeout(() => app.server.closeAllConnections(), graceMs);
    try {
      await app.close();
    } finally {
      clearInterval(sweeping);
      clearTimeout(deadline);
    }
  };
}
