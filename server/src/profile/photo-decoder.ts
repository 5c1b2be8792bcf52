// A program of its own: it reads one photo on stdin and writes its pixels to stdout.
import { buffer } from 'node:stream/consumers';

import { decode, faultExitCodes } from './decode';

const decoded = await decode(await buffer(process.stdin));
if (typeof decoded === 'string') process.exitCode = faultExitCodes[decoded];
else process.stdout.write(decoded);
