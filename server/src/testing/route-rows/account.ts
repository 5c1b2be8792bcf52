import { issueSetupCode } from '../../setup/create-organisation';
import { organisationForm, PASSWORD } from '../organisation';
import { multipartBody, multipartType } from '../photos';
import { photo } from '../world';
import { everyone, signedIn } from './columns';

// prettier-ignore
export const accountRows = [
  ['GET /health', everyone(200)],
  ['GET /openapi.json', everyone(200)],
  ['POST /orgs', everyone(201), { body: async (w) => organisationForm(await issueSetupCode(w.server)) }],
  ['POST /auth/sign-in', everyone(200), { body: (w) => ({ email: w.admin.email, password: PASSWORD }) }],
  ['POST /auth/sign-out', signedIn(204)],
  ['POST /writes/settle', signedIn(200), { body: () => ({ key: 'unused' }) }],
  ['GET /me', '401 yes no no no no no', { shows: 'owner' }],
  ['PATCH /me', signedIn(200), { body: () => ({ fullName: 'New' }) }],
  ['PUT /me/password', signedIn(204), { body: () => ({ password: 'a new phrase', currentPassword: PASSWORD }) }],
  ['POST /me/photo', signedIn(200), { body: () => multipartBody(['photo', photo]), headers: multipartType }],
  ['DELETE /me/photo', signedIn(200)],
  ['GET /photos/:id', '401 200 200 200 200 200 404', { url: (w) => w.photoUrl }],
];
