import { admins, members, ownerPath, ownerQuery, readers, signedIn } from './columns';

function giveBackForm(world) {
  const date = world.nextMonday(world.approved.startDate);
  return { startDate: date, endDate: date, note: 'Came in' };
}

// prettier-ignore
export const leaveRows = [
  ['GET /leave-types', members, { shows: 'annual' }],
  ['GET /balance', readers, { url: ownerQuery('/balance') }],
  ['GET /balance/statement', readers, { url: ownerQuery('/balance/statement') }],
  ['GET /me/leave', signedIn(200), {}],
  ['GET /leave-requests', '401 yes no yes no yes no', { url: ownerQuery('/leave-requests'), shows: 'request' }],
  ['GET /leave-requests', '401 yes no no no no no', { shows: 'request' }],
  ['GET /leave-requests/:id', readers, { id: 'request' }],
  ['POST /leave-requests', '401 201 201 422 422 422 422', { body: (w) => w.leaveForm('2027-03-09') }],
  ['POST /leave-requests', '401 201 404 201 404 201 404', { body: (w) => ({ ...w.leaveForm(w.nextMonday('2027-09-06')), userId: w.owner.id }) }],
  ['POST /leave-requests/:id/give-back', '401 403 404 200 404 200 404', { id: 'approved', body: giveBackForm }],
  ['POST /leave-requests/:id/seen', '401 204 404 403 404 403 404', { id: 'approved' }],
  ['POST /leave-requests/:id/cancel', '401 200 404 403 404 403 404', { id: 'request' }],
  ['GET /admin/allowances', admins('yes', 'no'), { url: () => '/admin/allowances?year=2027', shows: 'owner' }],
  ['PUT /admin/users/:id/allowances/:year', admins(200, 404), { url: ownerPath('/allowances/2027'), body: () => ({ entitledDays: 99, carriedDays: 0 }) }],
  ['GET /admin/users/:id/allowances/:year', admins(200, 404), { url: ownerPath('/allowances/2027') }],
  ['GET /admin/carry-limits/:year', admins(200, 200), { url: () => '/admin/carry-limits/2028' }],
  ['PUT /admin/carry-limits/:year', admins(200, 200), { url: () => '/admin/carry-limits/2028', body: () => ({ days: 5, note: 'Agreed' }) }],
  ['GET /admin/leave-types', admins('yes', 'no'), { shows: 'annual' }],
  ['POST /admin/leave-types', admins(201, 201), { body: () => ({ name: 'Study', deductsAnnual: false }) }],
  ['PATCH /admin/leave-types/:id', admins(200, 404), { id: 'annual', body: () => ({ active: false }) }],
];
