import { listJobOrigins, parseOrigin } from './origins';

test.each([
  'https://careers.halden.example/jobs/1',
  'HTTPS://Careers.Halden.Example:443?job=1',
  'http://127.0.0.1:8100#apply',
  'https://halden.example@other.example/',
  'https://other.example\\@halden.example/',
  'https://other.example/?contact=jobs@halden.example',
])('parseOrigin agrees with the browser on %s', url => {
  expect(parseOrigin(url)).toBe(new URL(url).origin);
});

test.each([
  '',
  'null',
  'about:blank',
  'file:///form.html',
  'data:text/html,https://halden.example',
])('parseOrigin finds no origin in "%s"', url => {
  expect(parseOrigin(url)).toBeNull();
});

test.each([
  [
    'http://halden.example/1',
    ['http://halden.example', 'https://halden.example'],
  ],
  ['https://halden.example/1', ['https://halden.example']],
])('the job at %s may be filled on %j', (applyUrl, expectedOrigins) => {
  expect(listJobOrigins(applyUrl)).toEqual(expectedOrigins);
});
