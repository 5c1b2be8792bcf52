import { z } from 'zod';

import { email, existingPassword, newPassword, oneTimeCode } from './fields';
import { user } from './people';

export const signInCode = oneTimeCode('Code');

export const credentials = z
  .strictObject({ email, password: existingPassword.optional(), code: signInCode.optional() })
  .refine(({ password, code }) => (password === undefined) !== (code === undefined), {
    error: 'Enter either a password or a one-time code',
    path: ['password'],
  });
export type Credentials = z.infer<typeof credentials>;

export const signedIn = z.object({ token: z.string(), user });
export type SignedIn = z.infer<typeof signedIn>;

export const passwordChange = z.strictObject({
  password: newPassword,
  currentPassword: existingPassword.optional(),
});
export type PasswordChange = z.infer<typeof passwordChange>;

export const health = z.object({ ok: z.literal(true), needsSetup: z.boolean() });
export type Health = z.infer<typeof health>;
