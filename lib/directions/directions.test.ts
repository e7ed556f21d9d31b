import { createDirections } from './directions';

const lake = { lat: 44.05, lon: -120.5 };

function setUp(canOpen = (_url: string) => true) {
  const opened: string[] = [];
  const time = { now: 0 };
  const directions = createDirections({
    platform: 'android',
    clock: { now: () => time.now, sleep: async () => undefined },
    openUrl: async (url) => {
      if (!canOpen(url)) throw new Error('No app for this link');
      opened.push(url);
    },
  });
  return { directions, opened, time };
}

it('opens once for a double tap, and again for a later tap or another place', async () => {
  const { directions, opened, time } = setUp();
  await Promise.all([directions.open([lake]), directions.open([lake])]);
  time.now = 600;
  await directions.open([lake]);
  expect(opened).toEqual(['google.navigation:q=44.050000,-120.500000&mode=d']);
  time.now = 1000;
  await directions.open([lake]);
  await directions.open([{ lat: 45, lon: -120 }]);
  expect(opened).toHaveLength(3);
});

it('falls back to the https link', async () => {
  const { directions, opened } = setUp((url) => url.startsWith('https:'));
  expect(await directions.open([lake])).toBe(true);
  expect(opened).toEqual([expect.stringContaining('https://www.google.com/maps/dir/')]);
});

it('says so when nothing opens, and tries again at once', async () => {
  let hasApp = false;
  const { directions } = setUp(() => hasApp);
  expect(await directions.open([lake])).toBe(false);
  hasApp = true;
  expect(await directions.open([lake])).toBe(true);
});
