// A program of its own: it reads one photo on stdin and writes its pixels to stdout.
import { buffer } from 'node:stream/consumers';

import { DAMAGED_EXIT_CODE, decode } from './decode';

// Ctrl-C and systemd signal every process of the server, which still finishes its calls.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);

const pixels = await decode(await buffer(process.stdin));
if (pixels) process.stdout.write(pixels);
else process.exitCode = DAMAGED_EXIT_CODE;
