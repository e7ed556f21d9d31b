import { drivingLinks, remainingLegs } from './links';

const stop = { lat: 44.5, lon: -120.25 };
const google = 'https://www.google.com/maps/dir/?api=1&destination=44.500000,-120.250000&travelmode=driving';

describe('drivingLinks', () => {
  it.each([
    ['ios', ['https://maps.apple.com/?daddr=44.500000,-120.250000&dirflg=d', google]],
    ['android', ['google.navigation:q=44.500000,-120.250000&mode=d', google]],
    ['web', [google]],
  ])("on %s tries the phone's own maps app, then the https link", (platform, links) => {
    expect(drivingLinks(platform, [stop])).toEqual(links);
  });

  it('never writes an exponent', () => {
    expect(drivingLinks('web', [{ lat: 0.0000001, lon: 9.5 }])[0]).toContain('=0.000000,9.500000&');
  });

  it('passes earlier points as waypoints, in order', () => {
    const [apple, fallback] = drivingLinks('ios', [{ lat: 1, lon: 2 }, { lat: 3, lon: 4 }, stop], '18.4');
    expect(apple).toContain('&waypoint=1.000000,2.000000&waypoint=3.000000,4.000000');
    expect(fallback).toContain('&waypoints=1.000000,2.000000%7C3.000000,4.000000');
  });

  it.each([
    ['17.7.2', 'www.google.com'],
    ['18.3', 'www.google.com'],
    ['18.10', 'maps.apple.com'],
    ['26.0', 'maps.apple.com'],
  ])('on iOS %s sends several stops to %s', (version, host) => {
    expect(drivingLinks('ios', [{ lat: 1, lon: 2 }, stop], version)[0]).toContain(`https://${host}/`);
  });
});

describe('remainingLegs', () => {
  it('leaves out visited stops and ends at the destination, four points a leg', () => {
    const stops = [1, 2, 3, 4, 5, 6].map((lat) => ({ lat, lon: 0, visited: lat === 1 }));
    const legs = remainingLegs(stops, { lat: 9, lon: 0 });
    expect(legs.map((leg) => leg.map(({ lat }) => lat))).toEqual([
      [2, 3, 4, 5],
      [6, 9],
    ]);
  });
});
