export { expect } from '@playwright/test';

export { connect, Refusal } from '../../scripts/lib/api';
export { decide, type Member } from '../../scripts/lib/organisation';
export { expectAccessible } from './axe';
export * from './controls';
export { test } from './fixtures';
export type { TestOrg } from './organisation';
export { choosePin, enterPassword, enterPin, PIN, signIn, unlock } from './sign-in';
export * from './leave-screens';
