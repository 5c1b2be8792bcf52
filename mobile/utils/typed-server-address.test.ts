import { typedServerAddress } from './typed-server-address';

test.each([
  ['leave.example.org', 'https://leave.example.org'],
  [' HTTPS://Leave.Example.org/app/ ', 'https://leave.example.org'],
  ['http://localhost:8080/app/history?x=1', 'http://localhost:8080'],
  ['leave.example.org:８４４３', 'https://leave.example.org:8443'],
  ['Urlaub.Müller.de', 'https://urlaub.müller.de'],
  ['http://[::1]:8080', 'http://[::1]:8080'],
])('reads %s', (typed, origin) => {
  expect(typedServerAddress.parse(typed)).toBe(origin);
});

test.each(['', 'two words', 'ftp://leave.example.org', 'name@example.org'])(
  'refuses "%s"',
  (typed) => {
    expect(typedServerAddress.safeParse(typed).error.issues[0].message).toBe(
      'Enter an address like leave.example.org',
    );
  },
);
