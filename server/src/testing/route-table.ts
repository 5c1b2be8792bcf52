import { accountRows } from './route-rows/account';
import { adminRows } from './route-rows/admin';
import { guardRows } from './route-rows/guard';
import { leaveRows } from './route-rows/leave';
import { teamRows } from './route-rows/team';

export { buildWorld } from './world';

/** A valid call for each route, and what each caller gets. */
export const table = [...accountRows, ...leaveRows, ...teamRows, ...guardRows, ...adminRows];
