import { useApp } from '@/components/AppContext';
import { StatTiles, useUnits } from '@/components/ui';
import { haptics } from '@/lib/device/haptics';
import { formatMarker, formatOffRoute } from '@/lib/format/route';
import { joinFacts } from '@/lib/format/text';
import { accessIn } from '@/lib/places/parking';
import { isOutdoors } from '@/lib/places/place';
import type { RoadTravel } from '@/lib/quest/detour';
import type { Quest, Stop } from '@/lib/quest/types';

import { describeRoad, describeTarget, distancesOf, isApart, nameOfAccess } from './describePlace';
import { InfoRow } from './InfoRow';
import type { ShownPlace } from './openPlaceDetail';
import { RowCard, Section } from './Section';
import { useQuestPosition } from './useQuestPosition';
import type { useTarget } from './useTarget';

interface GettingThereProps {
  shown: ShownPlace;
  /** The place's own Quest, or from Explore the active one. */
  quest: Quest | undefined;
  stop: Stop | undefined;
  travel: RoadTravel | null | undefined;
  parking: ReturnType<typeof useTarget>;
  onDriveToPlace: () => void;
}

export function GettingThere({ shown, quest, stop, travel, parking, onDriveToPlace }: GettingThereProps) {
  const { quests } = useApp();
  const units = useUnits();
  const { place, questId } = shown;
  const { lookup, lookUp } = parking;
  const onQuest = useQuestPosition(place, questId ? undefined : quest);
  const distances = distancesOf(shown, quest, units);

  /** A stop keeps the choice for Navigate. Any other place has nowhere to keep it, so the drive starts. */
  function otherTarget() {
    if (lookup?.status === 'failed') return { label: 'Check again', onPress: lookUp };
    const declined = stop?.declinedAccess;
    const access = declined ?? accessIn(lookup);
    if (!access || !isApart(place, access) || (stop && quest?.status === 'completed')) return undefined;
    return {
      label: `Drive to ${declined ? nameOfAccess(declined) : 'the place itself'}`,
      onPress() {
        if (!quest || !stop) return onDriveToPlace();
        haptics.tick();
        void quests.setTarget(quest.id, stop.id, declined ? 'access' : 'place', access);
      },
    };
  }

  if (distances.length === 0 && travel === undefined && !isOutdoors(place) && !onQuest) return null;
  return (
    <Section title="Getting there">
      {distances.length > 0 && <StatTiles stats={distances} />}
      <RowCard>
        {travel !== undefined && (
          <InfoRow icon="time-outline" {...describeRoad(travel, questId !== undefined, units)} />
        )}
        {place.guide?.isApproximate && (
          <InfoRow
            icon="help-circle-outline"
            title="Approximate position"
            message="No public list confirms the pin, so distances are rough."
          />
        )}
        {isOutdoors(place) && (
          <InfoRow
            icon="car-outline"
            {...describeTarget(place, lookup, stop?.declinedAccess !== undefined, units)}
            busy={!lookup || lookup.status === 'finding'}
            action={otherTarget()}
          />
        )}
        {quest && onQuest && (
          <InfoRow
            icon="trail-sign-outline"
            title={quest.name}
            message={joinFacts(
              formatOffRoute(onQuest.offRouteM, units),
              `${formatMarker((stop?.place ?? onQuest).alongRouteM, quest.routeDistanceM, units)} along route`,
            )}
          />
        )}
      </RowCard>
    </Section>
  );
}
