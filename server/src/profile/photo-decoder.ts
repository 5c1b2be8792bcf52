// A program of its own: it reads one photo on stdin and writes its pixels to stdout.
import { buffer } from 'node:stream/consumers';

import { DAMAGED_EXIT_CODE, decode } from './decode';

const pixels = await decode(await buffer(process.stdin));
if (pixels) process.stdout.write(pixels);
else process.exitCode = DAMAGED_EXIT_CODE;
