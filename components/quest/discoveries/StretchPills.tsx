import { useEffect, useEffectEvent, useState } from 'react';

import { useApp } from '@/components/AppContext';
import { MenuPill, Pill, useUnits } from '@/components/ui';
import type { Stretch } from '@/lib/discovery/types';
import { formatStretches } from '@/lib/format/route';
import { isolate, joinFacts } from '@/lib/format/text';
import { dayStretches } from '@/lib/itinerary/days';
import type { Quest } from '@/lib/quest/types';

import type { ListingControls } from './useListing';

/** "Ahead" follows the phone in steps, so that the rows are not made anew at every fix. */
const AHEAD_STEP_M = 1500;

interface StretchPillsProps {
  quest: Quest;
  listing: ListingControls;
  /** Where the phone is along the route, once the drive is under way. */
  hereM: number | undefined;
}

/** Narrows the places to what is ahead or to one day's drive. Neither shows until it applies. */
export function StretchPills({
  quest,
  listing: { filter, setFilter, sort, setSort },
  hereM,
}: StretchPillsProps) {
  const units = useUnits();
  const { questSearch } = useApp();
  const { overnights = [], destination } = quest;
  const [latestChoice, setLatestChoice] = useState<'ahead' | number | null>(null);
  const choice = filter.stretch && latestChoice;
  const days = dayStretches(overnights, quest.routeDistanceM);
  const aheadOf = (fromM: number): Stretch => [fromM, quest.routeDistanceM];

  function choose(next: typeof choice, stretch: Stretch | undefined) {
    setLatestChoice(next);
    // A driver wants what comes first at the top.
    if (next === 'ahead' && sort === 'closest') setSort('route');
    setFilter({ segment: null, stretch: stretch ?? null });
  }

  const follow = useEffectEvent((toM: number) => {
    const isStale = filter.stretch && Math.abs(toM - filter.stretch[0]) > AHEAD_STEP_M;
    if (choice === 'ahead' && isStale) questSearch.setFilter({ stretch: aheadOf(toM) });
  });
  useEffect(() => {
    if (hereM !== undefined) follow(hereM);
  }, [hereM]);

  const day = typeof choice === 'number' ? choice : null;
  return (
    <>
      {(hereM !== undefined || choice === 'ahead') && (
        <Pill
          label="Ahead"
          icon="navigate-outline"
          selected={choice === 'ahead'}
          onPress={() =>
            choice === 'ahead' ? choose(null, undefined) : choose('ahead', aheadOf(hereM ?? 0))
          }
        />
      )}
      {days.length > 1 && (
        <MenuPill
          title="Day"
          label={day === null ? 'Day' : `Day ${day + 1}`}
          isNarrowing={day !== null}
          value={day}
          onChange={(next) => choose(next, days[next ?? -1])}
          options={[
            { value: null, label: 'All days' },
            ...days.map((stretch, index) => ({
              value: index,
              label: `Day ${index + 1}`,
              detail: joinFacts(
                `To ${isolate((overnights[index] ?? destination).label)}`,
                formatStretches([stretch], units),
              ),
            })),
          ]}
        />
      )}
    </>
  );
}
