import { greatest, least, sort } from 'd3-array';

import { distanceM } from '@/lib/geo/point';
import { lineOf, type RouteLine } from '@/lib/geo/routeLine';
import { gapTravel } from '@/lib/roads/travel';
import { townsNear } from '@/lib/search/nearbyTowns';
import type { Town } from '@/lib/search/townList';
import { forEachInSlices } from '@/lib/time/slices';

import { legsByDay } from './days';
import { driveAt, findMilestones, type Milestone } from './driveClock';
import { planItinerary, totalOf } from './itinerary';
import type { DrivePlan, Overnight } from './types';

const HOUR_S = 3600;
const TOWN_REACH_M = 10_000;
/** Nobody adds a day to save this share of one. */
const TOLERANCE = 0.05;
/** A larger city is no better a place to sleep. */
const ENOUGH_PEOPLE = 60_000;
/** A town that travellers know has the beds of one this size. */
const GATEWAY_PEOPLE = 25_000;
/** A smaller place may well have no motel. */
const FEW_PEOPLE = 2500;
const HAMLET_PEOPLE = 30;
const CHOICE_WINDOW_S = 2.5 * HOUR_S;
const CHOICES_APART_S = HOUR_S / 4;
const MOST_CHOICES = 8;
const SHORTEST_DAY_S = HOUR_S / 2;

export interface OvernightChoice {
  overnight: Overnight;

  town: Town;
  /** The driving of the day that ends here. */
  driveS: number;
}

interface Candidate extends OvernightChoice {
  /** 1 for each tenfold size, less the drive into town. */
  appeal: number;
}

const sizeOf = ({ population, isGateway }: Town) =>
  Math.max(population, isGateway ? GATEWAY_PEOPLE : HAMLET_PEOPLE);

/** The towns that are reached between two times after `sinceS`. */
async function townsBetween(
  line: RouteLine,
  milestones: readonly Milestone[],
  sinceS: number,
  [fromS, toS]: [number, number],
): Promise<Candidate[]> {
  const isInTime = (driveS: number) => driveS >= fromS && driveS <= toS;
  const found = new Map<string, Candidate | null>();
  const inWindow = milestones.filter(({ driveS }) => isInTime(driveS - sinceS));
  await forEachInSlices(inWindow, ({ alongM: nearM }) => {
    // A suburb is not offered beside its city.
    const town = greatest(townsNear(line.pointAt(nearM), TOWN_REACH_M), sizeOf);
    if (!town || found.has(town.id)) return;
    const alongRouteM = least(line.passesAt(line.locate(town).alongM), (passM: number) =>
      Math.abs(passM - nearM),
    )!;
    const intoTownS = gapTravel(distanceM(town, line.pointAt(alongRouteM))).durationS;
    const driveS = driveAt(milestones, alongRouteM) - sinceS + intoTownS;
    const overnight = { label: town.name, lat: town.lat, lon: town.lon, alongRouteM };
    const appeal =
      Math.log10(Math.min(ENOUGH_PEOPLE, sizeOf(town))) -
      1.5 * Number(sizeOf(town) < FEW_PEOPLE) -
      (2 * intoTownS) / HOUR_S;
    found.set(town.id, isInTime(driveS) ? { overnight, town, driveS, appeal } : null);
  });
  return [...found.values()].filter((candidate) => candidate !== null);
}

function roadsideOvernight(
  line: RouteLine,
  milestones: readonly Milestone[],
  sinceS: number,
  wantedS: number,
) {
  const { alongM, driveS } = least(
    milestones.slice(1, -1).filter((milestone) => milestone.driveS > sinceS),
    (milestone: Milestone) => Math.abs(milestone.driveS - sinceS - wantedS),
  ) ?? { alongM: line.lengthM, driveS: Infinity };
  return { overnight: { ...line.pointAt(alongM), label: 'Overnight stop', alongRouteM: alongM }, driveS };
}

const dayCount = (driveS: number, dayS: number) => Math.max(1, Math.ceil(driveS / (dayS * (1 + TOLERANCE))));

/** Towns that part the drive into even days of at most about `dayS` of driving. None when one day is enough. */
export async function proposeOvernights(plan: DrivePlan, dayS: number): Promise<Overnight[]> {
  const line = lineOf(plan.route);
  const milestones = await findMilestones(plan);
  const wholeS = milestones.at(-1)!.driveS;
  const longestS = dayS * (1 + TOLERANCE);
  const overnights: Overnight[] = [];
  for (let doneS = 0; dayCount(wholeS - doneS, dayS) > 1;) {
    const days = dayCount(wholeS - doneS, dayS);
    const evenS = (wholeS - doneS) / days;
    const addsADay = ({ driveS }: Candidate) => dayCount(wholeS - doneS - driveS, dayS) >= days;
    const best = greatest(
      await townsBetween(line, milestones, doneS, [evenS / 2, longestS]),
      (town) => town.appeal - (6 * Math.abs(town.driveS - evenS)) / dayS - 2 * Number(addsADay(town)),
    );
    const { overnight } = best ?? roadsideOvernight(line, milestones, doneS, evenS);
    if (overnight.alongRouteM >= line.lengthM) break;
    overnights.push(overnight);
    doneS = driveAt(milestones, overnight.alongRouteM);
  }
  return overnights;
}

/** Other towns for one night: the best within a few hours of it, in driving order. */
export async function overnightChoices(plan: DrivePlan, night: number): Promise<OvernightChoice[]> {
  const line = lineOf(plan.route);
  const milestones = await findMilestones(plan);
  const [sinceS, nowS, nextS] = [night - 1, night, night + 1].map((index) =>
    driveAt(milestones, plan.overnights?.[index]?.alongRouteM ?? (index < 0 ? 0 : line.lengthM)),
  ) as [number, number, number];
  const towns = await townsBetween(line, milestones, sinceS, [
    Math.max(SHORTEST_DAY_S, nowS - CHOICE_WINDOW_S - sinceS),
    Math.min(nextS - SHORTEST_DAY_S, nowS + CHOICE_WINDOW_S) - sinceS,
  ]);
  const isChosen = ({ overnight }: Candidate) => overnight.label === plan.overnights?.[night]?.label;
  const choices: Candidate[] = [];
  for (const town of sort(towns, (each) => (isChosen(each) ? -Infinity : -each.appeal))) {
    if (choices.every(({ driveS }) => Math.abs(driveS - town.driveS) >= CHOICES_APART_S)) choices.push(town);
  }
  const timed: OvernightChoice[] = [];
  for (const { overnight, town } of choices.slice(0, MOST_CHOICES)) {
    const { legs } = await planItinerary({ ...plan, overnights: plan.overnights?.with(night, overnight) });
    timed.push({ overnight, town, driveS: totalOf(legsByDay(legs)[night]!).driveS });
  }
  return sort(timed, ({ driveS }) => driveS);
}
