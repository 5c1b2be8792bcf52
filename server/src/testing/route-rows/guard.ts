import { admins, members, ownerQuery } from './columns';

// prettier-ignore
export const guardRows = [
  ['GET /guard-duty', '401 yes no no no no no', { shows: 'owner' }],
  ['GET /guard-shifts', members, { url: ownerQuery('/guard-shifts'), shows: 'owner' }],
  ['GET /guard-exchanges', '401 yes no no no no no', { shows: 'asked' }],
  ['GET /guard-exchanges', '401 no yes no no no no', { url: () => '/guard-exchanges?box=received', shows: 'asked' }],
  ['POST /guard-exchanges', '401 201 403 403 403 403 404', { body: (w) => ({ requesterShiftId: w.free[0].id, colleagueShiftId: w.free[1].id }) }],
  ['POST /guard-exchanges/seen', '401 204 204 204 204 204 204', { body: (w) => ({ ids: [w.asked.id] }) }],
  ['POST /guard-exchanges/:id/respond', '401 403 200 403 404 403 404', { id: 'asked', body: () => ({ accept: true }) }],
  ['POST /guard-exchanges/:id/cancel', '401 200 403 403 404 403 404', { id: 'asked' }],
  ['GET /admin/guard-shifts', admins('yes', 'no'), { url: ownerQuery('/admin/guard-shifts'), shows: 'owner' }],
  ['POST /admin/guard-shifts', admins(201, 400), { body: (w) => w.shiftForm(w.owner, '2027-05-01T08:00:00Z') }],
  ['DELETE /admin/guard-shifts/:id', admins(204, 404), { url: (w) => `/admin/guard-shifts/${w.free[0].id}` }],
];
