import { clientsClaim } from 'workbox-core';
import { addRoute, precache, PrecacheFallbackPlugin } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { NetworkOnly } from 'workbox-strategies';

declare const BUILD_FILES: Parameters<typeof precache>[0];

// A new worker waits until every tab has closed, so an open page keeps the files of its own build.
precache(BUILD_FILES);
clientsClaim();

// The page itself comes from the server whenever it can, so an upgrade arrives with the next load.
const page = new NetworkOnly({
  networkTimeoutSeconds: 3,
  plugins: [
    {
      async fetchDidSucceed({ response }) {
        if (response.status >= 500) throw new Error('A proxy answered for a stopped server');
        return response;
      },
    },
    new PrecacheFallbackPlugin({ fallbackURL: '/app/index.html' }),
  ],
});
// The scope is a plain prefix, which `/approvals` has too.
registerRoute(new NavigationRoute(page, { allowlist: [/^\/app([/?]|$)/] }));
addRoute();
