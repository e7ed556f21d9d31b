import { shareLink } from '@/lib/directions/links';
import { targetOf } from '@/lib/directions/target';
import { formatDrive } from '@/lib/format/drive';
import { formatMarker } from '@/lib/format/route';
import { countOf, isolate, joinFacts } from '@/lib/format/text';
import { formatDate, formatDriveTime } from '@/lib/format/time';
import type { UnitSystem } from '@/lib/format/units';
import { creditsFor } from '@/lib/places/credits';
import type { Route } from '@/lib/places/types';
import { CURRENT_LOCATION } from '@/lib/position/currentLocation';
import type { Quest } from '@/lib/quest/types';

interface Drive {
  distanceM: number;
  durationS: number;
}

interface SharedLeg extends Drive {
  /** A line above the leg: "Day 2 · Jun 2". */
  heading?: string;
  /** Local time at its end: "10:30 AM". */
  arrival?: string;
  /** At its end, where the stop has no stay of its own. */
  stayS?: number;
}

/** The whole drive through the stops. Each leg leads to the stop of its index, and the last to the destination. */
export interface SharedSchedule extends Drive {
  legs: readonly SharedLeg[];
}

const lines = (...parts: (string | false | undefined)[]) => parts.filter(Boolean).join('\n');

/** The Quest as a message that reads well anywhere. It never links to where the sender's phone was. */
export function questToText(
  quest: Quest,
  route: Route,
  units: UnitSystem,
  schedule?: SharedSchedule,
): string {
  const { name, start, vias, destination, stops } = quest;
  const describeDrive = (drive: Drive) => formatDrive(drive, units);
  const legTo = (position: number) => {
    const leg = schedule?.legs[position];
    return (
      leg &&
      lines(leg.heading, joinFacts(`Drive ${describeDrive(leg)}`, leg.arrival && `arrive ${leg.arrival}`))
    );
  };
  const total = describeDrive(
    schedule ?? { distanceM: quest.routeDistanceM, durationS: quest.routeDurationS },
  );
  const hasStops = stops.length > 0;

  const stopBlocks = stops.map(({ place, access, note, stayS: ownStayS }, position) => {
    const stayS = ownStayS ?? schedule?.legs[position]?.stayS;
    const marker = formatMarker(place.alongRouteM, quest.routeDistanceM, units);
    return lines(
      legTo(position),
      `${position + 1}. ${isolate(place.name)}`,
      joinFacts(place.kind, place.state, marker, Boolean(stayS) && `stay ${formatDriveTime(stayS ?? 0)}`),
      note,
      shareLink(targetOf({ place, access })),
    );
  });

  return [
    lines(
      name,
      joinFacts(
        formatDate(quest.startDate),
        `${total} of driving${hasStops && !schedule ? ', plus detours' : ''}`,
        hasStops && countOf(stops.length, 'stop'),
      ),
    ),
    lines(
      `Start: ${isolate(start.label)}`,
      vias.length > 0 && `Via: ${vias.map(({ label }) => isolate(label)).join(', ')}`,
      route.roads.length > 0 && `Roads: ${route.roads.join(', ')}`,
    ),
    ...stopBlocks,
    lines(
      legTo(stops.length),
      `Destination: ${isolate(destination.label)}`,
      destination.label !== CURRENT_LOCATION && shareLink(destination),
    ),
    lines(
      'Check access, closures and conditions with official sources before you go.',
      joinFacts('Outdoor Route Discovery', ...creditsFor([route, ...stops.map(({ place }) => place)])),
    ),
  ].join('\n\n');
}
