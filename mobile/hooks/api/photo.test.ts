import { CanceledError } from 'axios';

import { useSessionStore } from '@/hooks/auth/session';
import { SERVER, standIn } from '@/testing/stand-in';

import { sendPhoto } from './photo';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startUpload() {
  useSessionStore.setState({ server: SERVER });
  const wire = { outcome: undefined };
  standIn.on('POST /me/photo', ({ config, data }) => {
    expect(config.timeout).toBe(0);
    wire.send = (progress) => config.onUploadProgress({ progress, bytes: 1000 });
    return new Promise((resolve, reject) => {
      wire.answer = () => resolve(data.me);
      config.signal.addEventListener('abort', () => reject(new CanceledError()));
    });
  });
  sendPhoto(
    { uri: 'file:///photo.webp', controller: new AbortController(), onProgress() {} },
    'key',
  ).then(
    () => (wire.outcome = 'saved'),
    (error) => (wire.outcome = error.code),
  );
  await jest.advanceTimersByTimeAsync(0);
  return wire;
}

test('an upload that keeps moving may take minutes', async () => {
  const wire = await startUpload();
  for (let tenth = 1; tenth <= 10; tenth += 1) {
    await jest.advanceTimersByTimeAsync(14_000);
    wire.send(tenth / 10);
  }
  wire.answer();
  await jest.advanceTimersByTimeAsync(0);
  expect(wire.outcome).toBe('saved');
});

test.each([
  [0.5, 15_000],
  [1, 30_000],
])('one that stalls at %d gives up after %d ms', async (progress, wait) => {
  const wire = await startUpload();
  wire.send(progress);
  await jest.advanceTimersByTimeAsync(wait - 1);
  expect(wire.outcome).toBeUndefined();
  await jest.advanceTimersByTimeAsync(1);
  expect(wire.outcome).toBe('timeout');
});
