import { shareLink } from '@/lib/directions/links';
import { targetOf } from '@/lib/places/target';
import { formatClock, formatDrive, formatLocalDay } from '@/lib/format/drive';
import { formatMarker } from '@/lib/format/route';
import { countOf, isolate, joinFacts } from '@/lib/format/text';
import { formatDate, formatDriveTime } from '@/lib/format/time';
import type { UnitSystem } from '@/lib/format/units';
import { legsLeadingTo, stopsByDay, type Day } from '@/lib/itinerary/days';
import { totalOf } from '@/lib/itinerary/itinerary';
import { stayOf } from '@/lib/itinerary/stays';
import { isDriven } from '@/lib/itinerary/waypoints';
import { creditsFor } from '@/lib/places/credits';
import type { Route } from '@/lib/places/types';
import { CURRENT_LOCATION } from '@/lib/position/currentLocation';
import { totalsOf } from '@/lib/quest/drivePlan';
import type { Quest, Stop } from '@/lib/quest/types';

const lines = (...parts: (string | false | undefined)[]) => parts.filter(Boolean).join('\n');

/** The Quest as a message that reads well anywhere. It never links to where the sender's phone was. */
export function questToText(
  quest: Quest,
  route: Route,
  units: UnitSystem,
  days: readonly Day[] = [],
): string {
  const { name, start, vias, destination, overnights = [] } = quest;
  const stops = quest.stops.filter(isDriven);

  /** The drive to a stop, an overnight or the destination, through any vias. */
  function driveTo(day: Day | undefined, id: string | undefined) {
    const legs = legsLeadingTo(day?.legs ?? []).get(id ?? '');
    if (!legs) return undefined;
    const { distanceM, driveS } = totalOf(legs);
    const { times } = legs.at(-1)!;
    return joinFacts(
      `Drive ${formatDrive({ distanceM, durationS: driveS }, units)}`,
      times && `arrive ${formatClock(times.arrival, day?.start)}`,
    );
  }

  function stopBlock(stop: Stop, day: Day | undefined) {
    const { id, place, note } = stop;
    const marker = formatMarker(place.alongRouteM, quest.routeDistanceM, units);
    return lines(
      driveTo(day, id),
      `${stops.indexOf(stop) + 1}. ${isolate(place.name)}`,
      joinFacts(place.kind, place.state, marker, stayOf(stop) > 0 && `stay ${formatDriveTime(stayOf(stop))}`),
      note,
      shareLink(targetOf(stop)),
    );
  }

  const dayBlocks = stopsByDay(stops, overnights, days).flatMap((ofDay, index) => {
    const [day, night] = [days[index], overnights[index]];
    const end = night ?? destination;
    const heading = joinFacts(
      overnights.length > 0 && `Day ${index + 1}`,
      overnights.length > 0 && day && formatLocalDay(day.start),
      day?.legs[0]?.times && `Leave at ${formatClock(day.start)}`,
    );
    return [
      ...(heading ? [heading] : []),
      ...ofDay.map((stop) => stopBlock(stop, day)),
      lines(
        driveTo(day, day?.legs.at(-1)?.to.id),
        `${night ? 'Overnight' : 'Destination'}: ${isolate(end.label)}`,
        end.label !== CURRENT_LOCATION && shareLink(end),
      ),
    ];
  });

  return [
    lines(
      name,
      joinFacts(
        formatDate(quest.startDate),
        `${formatDrive(totalsOf(quest), units)} of driving`,
        stops.length > 0 && countOf(stops.length, 'stop'),
      ),
    ),
    lines(
      `Start: ${isolate(start.label)}`,
      vias.length > 0 && `Via: ${vias.map(({ label }) => isolate(label)).join(', ')}`,
      route.roads.length > 0 && `Roads: ${route.roads.join(', ')}`,
    ),
    ...dayBlocks,
    lines(
      'Check access, closures and conditions with official sources before you go.',
      joinFacts('Outdoor Route Discovery', ...creditsFor([route, ...stops.map(({ place }) => place)])),
    ),
  ].join('\n\n');
}
