import { networkInterfaces } from 'node:os';

import { expoCli } from '../lib/expo';
import { Failure } from '../lib/failure';
import { lanAddress } from '../lib/lan-address';
import { mobileDir } from '../lib/paths';
import { endChildren, runNode } from '../lib/processes';
import { serve } from '../lib/server';
import { build } from './build';

/** Serves the API on the local network, and starts Metro with that address in the app. */
export async function phone(expoArgs: string[]): Promise<void> {
  const lan = lanAddress(networkInterfaces());
  const listenOn = process.env.HOST ?? lan;
  const host = listenOn === '0.0.0.0' || listenOn === '::' ? lan : listenOn;
  if (!host) {
    throw new Failure("No local network found. Set HOST to this machine's address on the phone's.");
  }

  await build();
  const server = await serve({ HOST: listenOn });
  const address = new URL(server.url);
  address.hostname = host;
  console.log(`The app will use ${address.origin}`);

  const metro = runNode([expoCli, 'start', '--go', ...expoArgs], {
    cwd: mobileDir,
    env: {
      ...process.env,
      // Not EXPO_OFFLINE: it signs Expo's CLI out, and Expo Go on an iPhone needs it signed in.
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DEPENDENCY_VALIDATION: '1',
      NODE_ENV: 'development',
      EXPO_PUBLIC_SERVER_URL: address.origin,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
  });
  await Promise.race([metro, server.ended]);
  // Metro takes Ctrl-C as a key press and ends alone.
  await endChildren();
}
