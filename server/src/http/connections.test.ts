import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { expect, test, vi } from 'vitest';

import { addOrganisation } from '../testing/organisation';
import { startServer } from '../testing/server';
import { drainer } from './drain';

async function listen() {
  const server = await startServer();
  const { app } = server;
  const drain = drainer(app);
  await app.listen({ host: '127.0.0.1', port: 0 });
  async function open() {
    const socket = connect(app.addresses()[0].port, '127.0.0.1');
    await once(app.server, 'connection');
    return socket;
  }
  return { server, drain, open };
}

test('closing answers the call in flight and waits for no unused connection', async () => {
  const { server, drain, open } = await listen();
  const { admin } = await addOrganisation(server);
  const [unused, busy] = [await open(), await open()];
  const body = '{"fullName":"Late"}';
  busy.write(
    `PATCH /me HTTP/1.1\r\nHost: test\r\nAuthorization: Bearer ${admin.token}\r\n` +
      `Content-Type: application/json\r\nContent-Length: ${body.length}\r\n\r\n`,
  );
  await once(server.app.server, 'request');

  const closed = vi.fn();
  void drain(60_000).then(closed);
  expect(await text(unused)).toBe('');
  expect(closed).not.toHaveBeenCalled();
  busy.write(body);
  await vi.waitFor(() => expect(closed).toHaveBeenCalled(), { timeout: 30_000 });
  expect(await text(busy)).toMatch(/^HTTP\/1.1 200 .*"fullName":"Late"/s);
});

test('closing cuts off an upload that has stalled', async () => {
  const { server, drain, open } = await listen();
  const { admin } = await addOrganisation(server);
  const stalled = await open();
  stalled.write(
    `POST /me/photo HTTP/1.1\r\nHost: test\r\nAuthorization: Bearer ${admin.token}\r\n` +
      'Content-Type: multipart/form-data; boundary=x\r\nContent-Length: 9000\r\n\r\n--x\r\n',
  );
  await once(server.app.server, 'request');
  await drain(0);
  expect(await text(stalled)).toBe('');
});

test('what is not HTTP is answered in the error shape', async () => {
  const socket = await (await listen()).open();
  socket.write('HELLO\r\n\r\n');
  const [head, body] = (await text(socket)).split('\r\n\r\n');
  expect(head).toMatch(/^HTTP\/1.1 400 /);
  expect(JSON.parse(body)).toEqual({ code: 'invalid', message: expect.stringMatching(/read/) });
});
