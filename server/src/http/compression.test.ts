import { gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';

import { approve, startTeam } from '../testing/organisation';

test('a long answer or a stream is compressed for whoever accepts it, and a short one is not', async () => {
  const { server, admin, superior, employee, file } = await startTeam();
  await approve(superior, await file(employee, '2027-03-08'));
  const get = (url, accepted) =>
    server.app.inject({
      url,
      headers: { authorization: `Bearer ${admin.token}`, 'accept-encoding': accepted },
    });

  for (const url of ['/admin/users', '/team/leave.csv?scope=org&from=2027-03-01&to=2027-03-31']) {
    const [plain, packed] = [await get(url, 'identity'), await get(url, 'gzip, deflate, br')];
    expect(packed.statusCode, url).toBe(200);
    expect(packed.headers).toMatchObject({ 'content-encoding': 'gzip', vary: 'accept-encoding' });
    expect(gunzipSync(packed.rawPayload)).toEqual(plain.rawPayload);
  }
  expect((await get('/health', 'gzip')).headers['content-encoding']).toBeUndefined();
});
