import { cleanIdentifier } from '@employee-leave/core/text';
import { z } from 'zod';

const address = /^(https?:\/\/)?([^\s/?#@:]+|\[[\da-f:]+\])(:\d{1,5})?([/?#]\S*)?$/;

/** An address as typed or pasted from the web app. Gives its origin, with HTTPS unless told otherwise. */
export const typedServerAddress = z
  .string()
  .overwrite(cleanIdentifier)
  .toLowerCase()
  .regex(address, 'Enter an address like leave.example.org')
  .overwrite((typed) =>
    typed.replace(address, (_whole, scheme = 'https://', host, port = '') => scheme + host + port),
  );
