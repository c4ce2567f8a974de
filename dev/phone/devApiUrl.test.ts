import { buildDevApiUrl } from './devApiUrl';

test("the API address uses Metro's host", () => {
  expect(
    buildDevApiUrl(
      'http://10.0.2.2:8081/dev/phone/index.bundle?platform=android',
    ),
  ).toBe('http://10.0.2.2:8000');
});

test('a bundle loaded from a file is refused', () => {
  expect(() => buildDevApiUrl('file:///main.jsbundle')).toThrow(
    'served by Metro',
  );
});
