import { execFileSync } from 'node:child_process';

const cacheVersionWith = (settings) =>
  execFileSync(process.execPath, ['-p', "require('./metro.config').cacheVersion"], {
    env: { ...process.env, ...settings },
    encoding: 'utf8',
  });

test('a build for other servers does not reuse code compiled for the last ones', () => {
  const first = { EXPO_PUBLIC_OSRM_URL: 'https://a.example' };
  expect(cacheVersionWith({ EXPO_PUBLIC_OSRM_URL: 'https://b.example' })).not.toBe(cacheVersionWith(first));
  expect(cacheVersionWith({ ...first, UNRELATED: '1' })).toBe(cacheVersionWith(first));
});
