import fc from 'fast-check';

import { drivingLinks, listingLinks, shareLink, waypointLimit } from './links';

const stop = { lat: 44.5, lon: -120.25 };
const google = 'https://www.google.com/maps/dir/?api=1&destination=44.500000,-120.250000&travelmode=driving';

describe('drivingLinks', () => {
  it.each([
    ['ios', ['https://maps.apple.com/?daddr=44.500000,-120.250000&dirflg=d', google]],
    ['android', ['google.navigation:q=44.500000,-120.250000&mode=d', google]],
    ['web', [google]],
  ])("on %s tries the phone's own maps app, then the https link", (platform, links) => {
    expect(drivingLinks({ platform }, [stop])).toEqual(links);
  });

  it('never writes an exponent', () => {
    expect(drivingLinks({ platform: 'web' }, [{ lat: 0.0000001, lon: 9.5 }])[0]).toContain(
      '=0.000000,9.500000&',
    );
  });

  it('passes earlier points as waypoints, in order', () => {
    const [apple, fallback] = drivingLinks({ platform: 'ios', osVersion: '18.4' }, [
      { lat: 1, lon: 2 },
      { lat: 3, lon: 4 },
      stop,
    ]);
    expect(apple).toContain('&waypoint=1.000000,2.000000&waypoint=3.000000,4.000000');
    expect(fallback).toContain('&waypoints=1.000000,2.000000%7C3.000000,4.000000');
  });

  it.each([
    ['17.7.2', 'www.google.com'],
    ['18.3', 'www.google.com'],
    ['18.10', 'maps.apple.com'],
    ['26.0', 'maps.apple.com'],
  ])('on iOS %s sends several stops to %s', (version, host) => {
    expect(drivingLinks({ platform: 'ios', osVersion: version }, [{ lat: 1, lon: 2 }, stop])[0]).toContain(
      `https://${host}/`,
    );
  });
});

it.each([
  [{ platform: 'android' }, 9],
  [{ platform: 'ios', osVersion: '18.4' }, 9],
  [{ platform: 'ios', osVersion: '18.3' }, 3],
  [{ platform: 'web' }, 3],
])('%j takes %i waypoints', (phone, limit) => {
  expect(waypointLimit(phone)).toBe(limit);
});

describe('a name in a link', () => {
  it('replaces the coordinates in every app', () => {
    const named = { ...stop, query: 'Cañon & Falls, Utah' };
    const text = 'Ca%C3%B1on%20%26%20Falls%2C%20Utah';
    expect(drivingLinks({ platform: 'ios' }, [named])[0]).toBe(
      `https://maps.apple.com/?daddr=${text}&dirflg=d`,
    );
    expect(drivingLinks({ platform: 'android' }, [named])[0]).toBe(`google.navigation:q=${text}&mode=d`);
    expect(shareLink(named)).toBe(`https://www.google.com/maps/search/?api=1&query=${text}`);
  });

  it("finds the place's photos and reviews near its position", () => {
    const firstOn = (platform) => listingLinks({ platform }, { ...stop, query: 'Blue Lake, Oregon' })[0];
    expect(['ios', 'android'].map(firstOn)).toEqual([
      'https://maps.apple.com/?q=Blue%20Lake%2C%20Oregon&sll=44.500000,-120.250000',
      'geo:44.500000,-120.250000?q=Blue%20Lake%2C%20Oregon',
    ]);
  });

  it('stays text, whatever it holds', () => {
    const hostile = fc.array(fc.constantFrom('&travelmode=x', '|', '#', '%7C', '\ud83d', '?', 'a b'), {
      minLength: 1,
    });
    fc.assert(
      fc.property(hostile, (pieces) => {
        const named = { ...stop, query: `x${pieces.join('')}` };
        const { searchParams, hash } = new URL(drivingLinks({ platform: 'web' }, [named, stop, named])[0]!);
        expect([...searchParams.keys()]).toEqual(['api', 'destination', 'waypoints', 'travelmode']);
        expect([searchParams.get('waypoints')!.split('|').length, hash]).toEqual([2, '']);
      }),
      { seed: 1 },
    );
  });
});
