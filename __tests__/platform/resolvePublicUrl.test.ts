import {resolvePublicUrl} from '../../src/platform/native/resolvePublicUrl';

test('a debug build defaults to the development server', () => {
  expect(resolvePublicUrl('', true)).toBe('http://localhost:8080');
});

test('removes a trailing slash', () => {
  expect(resolvePublicUrl('https://homestand.example/', false)).toBe(
    'https://homestand.example',
  );
});

test.each(['', 'homestand.example', 'https://homestand.example/api/v1'])(
  'a release build rejects %p and names the setting',
  configuredUrl => {
    expect(() => resolvePublicUrl(configuredUrl, false)).toThrow(
      'publicUrl in app.json',
    );
  },
);
