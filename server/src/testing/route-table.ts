import { issueSetupCode } from '../org/setup';
import {
  answer,
  invitationForm,
  offer,
  organisationForm,
  PASSWORD,
  startTeam,
} from './organisation';
import { multipartBody, multipartType, quarters, upload } from './photos';
import { ok } from './server';

const photo = await quarters().jpeg().toBuffer();

/** Records that all belong to the owner, and one caller in each relation to them. */
export async function buildWorld(server, stranger) {
  const team = await startTeam({}, server);
  const { employee: owner, colleague, superior, admin, addShift } = team;
  const shifts = (day) =>
    Promise.all([owner, colleague].map((member) => addShift(member, `2027-04-${day}T08:00:00Z`)));
  const otherSuperior = await team.invite({ role: 'superior' });
  return {
    ...team,
    owner,
    callers: { nobody: server.nobody, owner, colleague, superior, otherSuperior, admin, stranger },
    request: await team.file(owner, '2027-03-08'),
    holiday: await team.addHoliday('2027-12-25'),
    free: await shifts('01'),
    asked: await ok(offer(owner, ...(await shifts('02')))),
    accepted: await ok(answer(colleague, await ok(offer(owner, ...(await shifts('03')))))),
    photoUrl: (await ok(upload(owner, photo))).photoUrl,
  };
}

// Columns: nobody, the owner, a colleague, the superior, another superior, the admin, and another
// organisation's admin. "yes" and "no" say whether a list that answers 200 has the owner's record.
const everyone = (status) => Array(7).fill(status).join(' ');
const signedIn = (status) => `401 ${Array(6).fill(status).join(' ')}`;
const admins = (own, other) => `401 403 403 403 403 ${own} ${other}`;
const members = '401 yes yes yes yes yes no';
const readers = '401 200 404 200 404 200 404';

const ownerQuery = (path) => (w) => `${path}?userId=${w.owner.id}`;
const ownerPath = (rest) => (w) => `/admin/users/${w.owner.id}${rest}`;
const approving = () => ({ approve: true });

/** A valid call for each route, and what each caller gets. */
// prettier-ignore
export const table = [
  ['GET /health', everyone(200)],
  ['GET /openapi.json', everyone(200)],
  ['POST /orgs', everyone(201), { body: async (w) => organisationForm(await issueSetupCode(w.server)) }],
  ['POST /auth/sign-in', everyone(200), { body: (w) => ({ email: w.admin.email, password: PASSWORD }) }],
  ['POST /auth/sign-out', signedIn(204)],
  ['GET /me', '401 yes no no no no no', { shows: 'owner' }],
  ['PATCH /me', signedIn(200), { body: () => ({ fullName: 'New' }) }],
  ['PUT /me/password', signedIn(204), { body: () => ({ password: PASSWORD, currentPassword: PASSWORD }) }],
  ['POST /me/photo', signedIn(200), { body: () => multipartBody(['photo', photo]), headers: multipartType }],
  ['DELETE /me/photo', signedIn(200)],
  ['GET /photos/:id', '401 200 200 200 200 200 404', { url: (w) => w.photoUrl }],
  ['GET /org', signedIn(200)],
  ['GET /holidays', members, { shows: 'holiday' }],
  ['GET /leave-types', members, { shows: 'annual' }],
  ['GET /colleagues', '401 no yes yes yes yes no', { shows: 'owner' }],
  ['GET /balance', readers, { url: ownerQuery('/balance') }],
  ['GET /leave-requests', '401 yes no yes no yes no', { url: ownerQuery('/leave-requests'), shows: 'request' }],
  ['GET /leave-requests', '401 yes no no no no no', { shows: 'request' }],
  ['GET /leave-requests/:id', readers, { id: 'request' }],
  ['POST /leave-requests', '401 201 201 422 422 422 422', { body: (w) => w.leaveForm('2027-03-09') }],
  ['POST /leave-requests/:id/cancel', '401 200 404 403 404 403 404', { id: 'request' }],
  ['GET /approvals', '401 no no yes no no no', { shows: 'request' }],
  ['GET /approvals', '401 no no yes no no no', { shows: 'accepted' }],
  ['GET /approvals/:id', '401 404 404 200 404 404 404', { id: 'request' }],
  ['GET /approvals/:id', '401 404 404 200 404 404 404', { id: 'accepted' }],
  ['POST /approvals/:id/decision', '401 403 404 200 404 403 404', { id: 'request', body: approving }],
  ['POST /approvals/:id/decision', '401 403 403 200 404 403 404', { id: 'accepted', body: approving }],
  ['GET /guard-shifts', members, { url: ownerQuery('/guard-shifts'), shows: 'owner' }],
  ['GET /guard-exchanges', '401 yes no no no no no', { shows: 'asked' }],
  ['GET /guard-exchanges', '401 no yes no no no no', { url: () => '/guard-exchanges?box=received', shows: 'asked' }],
  ['POST /guard-exchanges', '401 201 403 403 403 403 404', { body: (w) => ({ requesterShiftId: w.free[0].id, colleagueShiftId: w.free[1].id }) }],
  ['POST /guard-exchanges/:id/respond', '401 403 200 403 404 403 404', { id: 'asked', body: () => ({ accept: true }) }],
  ['POST /guard-exchanges/:id/cancel', '401 200 403 403 404 403 404', { id: 'asked' }],
  ['PATCH /admin/org', admins(200, 200), { body: () => ({ name: 'New' }) }],
  ['GET /admin/users', admins('yes', 'no'), { shows: 'owner' }],
  ['GET /admin/users/:id', admins(200, 404), { id: 'owner' }],
  ['POST /admin/users', admins(201, 400), { body: (w) => invitationForm({ superiorId: w.superior.id }) }],
  ['PATCH /admin/users/:id', admins(200, 404), { id: 'owner', body: () => ({ role: 'admin' }) }],
  ['POST /admin/users/:id/code', admins(201, 404), { id: 'owner' }],
  ['GET /admin/allowances', admins('yes', 'no'), { url: () => '/admin/allowances?year=2027', shows: 'owner' }],
  ['PUT /admin/users/:id/allowances/:year', admins(200, 404), { url: ownerPath('/allowances/2027'), body: () => ({ entitledDays: 99, carriedDays: 0 }) }],
  ['POST /admin/allowances/copy', admins(200, 200), { body: () => ({ fromYear: 2027 }) }],
  ['GET /admin/leave-types', admins('yes', 'no'), { shows: 'annual' }],
  ['POST /admin/leave-types', admins(201, 201), { body: () => ({ name: 'Study', deductsAnnual: false }) }],
  ['PATCH /admin/leave-types/:id', admins(200, 404), { id: 'annual', body: () => ({ active: false }) }],
  ['POST /admin/holidays', admins(201, 201), { body: () => ({ date: '2027-05-03', name: 'May' }) }],
  ['DELETE /admin/holidays/:id', admins(204, 404), { id: 'holiday' }],
  ['GET /admin/guard-shifts', admins('yes', 'no'), { url: ownerQuery('/admin/guard-shifts'), shows: 'owner' }],
  ['POST /admin/guard-shifts', admins(201, 400), { body: (w) => w.shiftForm(w.owner, '2027-05-01T08:00:00Z') }],
  ['DELETE /admin/guard-shifts/:id', admins(204, 404), { url: (w) => `/admin/guard-shifts/${w.free[0].id}` }],
];
