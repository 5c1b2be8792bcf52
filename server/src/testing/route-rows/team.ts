import { admins, signedIn } from './columns';

const inMarch = (path, scope) => () => `${path}?from=2027-03-01&to=2027-03-31&scope=${scope}`;
const approving = () => ({ approve: true });

// prettier-ignore
export const teamRows = [
  ['GET /approvals', '401 no no yes no no no', { shows: 'request' }],
  ['GET /approvals', '401 no no yes no no no', { shows: 'accepted' }],
  ['GET /approvals/count', signedIn(200)],
  ['GET /approvals/:id', '401 404 404 200 404 404 404', { id: 'request' }],
  ['GET /approvals/:id', '401 404 404 200 404 404 404', { id: 'accepted' }],
  ['GET /approvals/:id/overlaps', '401 404 404 200 404 404 404', { id: 'request' }],
  ['GET /approvals/:id/overlaps', '401 404 404 200 404 404 404', { id: 'accepted' }],
  ['POST /approvals/:id/decision', '401 403 404 200 404 403 404', { id: 'request', body: approving }],
  ['POST /approvals/:id/decision', '401 403 403 200 404 403 404', { id: 'accepted', body: approving }],
  ['GET /team/leave', '401 no no yes no no no', { url: inMarch('/team/leave', 'team'), shows: 'request' }],
  ['GET /team/leave', admins('yes', 'no'), { url: inMarch('/team/leave', 'org'), shows: 'request' }],
  ['GET /team/leave.csv', signedIn(200), { url: inMarch('/team/leave.csv', 'team') }],
  ['GET /team/leave.csv', admins(200, 200), { url: inMarch('/team/leave.csv', 'org') }],
  ['GET /team/calendar', signedIn(200), { url: inMarch('/team/calendar', 'team') }],
  ['GET /team/calendar', admins(200, 200), { url: inMarch('/team/calendar', 'org') }],
  ['GET /team/people', '401 no no yes no no no', { shows: 'owner' }],
  ['GET /admin/departments', admins(200, 200)],
];
