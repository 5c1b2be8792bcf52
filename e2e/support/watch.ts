import type { BrowserContext } from '@playwright/test';

export interface Guard {
  /** A test that starts a server of its own adds that address. */
  origins: Set<string>;
  faults: string[];
}

/** Adds to `faults` each uncaught error, and each request that is not for one of `origins`. */
export function watch(context: BrowserContext, { origins, faults }: Guard): void {
  context.on('weberror', (event) => faults.push(`Uncaught: ${event.error().stack}`));
  context.on('request', (request) => {
    const { protocol, origin } = new URL(request.url());
    if (protocol.startsWith('http') && !origins.has(origin)) {
      faults.push(`Request to another host: ${request.url()}`);
    }
  });
  // The browser stops these before they become requests.
  context.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) faults.push(message.text());
  });
}
