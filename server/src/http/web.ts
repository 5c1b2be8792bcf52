import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyReply } from 'fastify';
import helmet from 'helmet';
import { extname } from 'node:path';

const webAddress = /^\/app($|[/?])/;
const hashedFolders = /^(_expo\/static|assets)\//;

// What matters for an answer that is no page. The full set would outweigh most bodies.
const dataHeaders = {
  'content-security-policy': "default-src 'none';frame-ancestors 'none'",
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
};

// The web build needs inline styles, and reads picked photos through blob: and data: addresses.
const setPageHeaders = helmet({
  contentSecurityPolicy: {
    // The defaults include upgrade-insecure-requests, which breaks plain HTTP on a local network.
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", 'blob:', 'data:'],
      connectSrc: ["'self'", 'blob:', 'data:'],
      objectSrc: ["'none'"],
      baseUri: ["'self'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
    },
  },
  frameguard: { action: 'deny' },
  hsts: { includeSubDomains: false },
});

export function setSecurityHeaders(app: FastifyInstance): void {
  app.addHook('onRequest', (request, reply, done) => {
    if (webAddress.test(request.url)) return setPageHeaders(request.raw, reply.raw, () => done());
    reply.headers(dataHeaders);
    done();
  });
}

function sendWebFile(reply: FastifyReply, path: string): FastifyReply {
  const hashed = hashedFolders.test(path);
  if (path === 'sw.js') reply.header('service-worker-allowed', '/app');
  // An address without a file extension is one of the app's screens.
  const file = hashed || extname(path) ? path : 'index.html';
  return reply
    .header('cache-control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache')
    .header('vary', 'Accept-Encoding')
    .sendFile(file);
}

export async function serveWebBuild(app: FastifyInstance, root: string): Promise<void> {
  await app.register(fastifyStatic, {
    root,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    // npm gives every packed file the same date, so these could not tell two releases apart.
    etag: false,
    lastModified: false,
  });

  const open = { config: { public: true }, schema: { hide: true } };
  app.get('/', open, (_request, reply) => reply.redirect('/app/'));
  app.get('/app', open, (_request, reply) => sendWebFile(reply, ''));
  app.get<{ Params: { '*': string } }>('/app/*', open, (request, reply) =>
    sendWebFile(reply, request.params['*']),
  );
}
