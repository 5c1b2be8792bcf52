import { invitationForm } from '../organisation';
import { admins, members, readers, signedIn } from './columns';

// prettier-ignore
export const adminRows = [
  ['GET /org', signedIn(200)],
  ['GET /holidays', members, { shows: 'holiday' }],
  ['GET /colleagues', '401 no yes yes yes yes no', { shows: 'owner' }],
  ['GET /people/:id', readers, { id: 'owner' }],
  ['PATCH /admin/org', admins(200, 200), { body: () => ({ name: 'New' }) }],
  ['GET /admin/users', admins('yes', 'no'), { shows: 'owner' }],
  ['GET /admin/users/:id', admins(200, 404), { id: 'owner' }],
  ['GET /admin/users/:id/left-to-settle', admins(200, 404), { id: 'owner' }],
  ['POST /admin/users', admins(201, 400), { body: (w) => invitationForm({ superiorId: w.superior.id }) }],
  ['PATCH /admin/users/:id', admins(200, 404), { id: 'owner', body: () => ({ role: 'admin' }) }],
  ['POST /admin/users/:id/move-reports', admins(200, 404), { id: 'owner', body: (w) => ({ superiorId: w.superior.id }) }],
  ['POST /admin/users/:id/code', admins(201, 404), { id: 'owner' }],
  ['POST /admin/holidays', admins(201, 201), { body: () => ({ date: '2027-05-03', name: 'May' }) }],
  ['DELETE /admin/holidays/:id', admins(204, 404), { id: 'holiday' }],
];
