import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';
import { openPlaceDetail } from '@/components/place/openPlaceDetail';
import { OutingRow } from '@/components/placeList/OutingRow';
import { PickCard } from '@/components/placeList/PickCard';
import { AddStopButton } from '@/components/quest/AddStopButton';
import { RowButton, useIsCramped, useUnits } from '@/components/ui';
import type { Discovery } from '@/lib/discovery/types';
import type { Centre } from '@/lib/explore/explore';
import { describeWhere, isHere } from '@/lib/explore/wording';
import { joinFacts } from '@/lib/format/text';
import { formatDistance } from '@/lib/format/units';
import { selectActive } from '@/lib/quest/quests';
import { findStopAt } from '@/lib/quest/stops';

interface NearbyRowProps {
  place: Discovery;
  /** Given for a pick, which is drawn as a card. */
  reason?: string;
  centre: Centre;
  /** False where the atlas has no roads at all, which is said once and not on every row. */
  hasRoads: boolean;
  crossesStates: boolean;
  /** Whether a Quest is active, to add the place to. */
  hasQuest: boolean;
  isSelected?: boolean;
  isOpening: boolean;
  onDirections: (place: Discovery) => void;
}

export const NearbyRow = memo(function NearbyRow(props: NearbyRowProps) {
  const { place, reason, centre, hasRoads, crossesStates, hasQuest, isSelected, isOpening, onDirections } =
    props;
  const units = useUnits();
  const isCramped = useIsCramped();
  const { quests } = useApp();
  const offRouteM = useStore(
    quests.store,
    (state) => findStopAt(selectActive(state)?.stops ?? [], place.id)?.place.offRouteM,
  );
  const shown = hasRoads && !isHere(place) ? place : { ...place, detour: undefined };
  const where = describeWhere(place, centre, units);

  const add = <AddStopButton compact place={place} />;
  const directions = (
    <RowButton
      icon="navigate-outline"
      label={isCramped && hasQuest ? 'Go' : 'Directions'}
      aria-label={`Directions to ${place.name}`}
      busy={isOpening}
      onPress={() => onDirections(place)}
    />
  );
  const shared = {
    place: shown,
    travel: 'drive',
    onPress: () => openPlaceDetail({ place, measuredFrom: centre.label, from: centre }),
  } as const;
  if (reason !== undefined)
    return <PickCard {...shared} reason={reason} where={where} action={hasQuest ? add : directions} />;

  const offRoute = offRouteM !== undefined && `${formatDistance(offRouteM, units)} off your route`;
  const both = (
    <View style={styles.sideBySide}>
      {add}
      {directions}
    </View>
  );
  return (
    <OutingRow
      {...shared}
      where={joinFacts(where, offRoute)}
      namesState={crossesStates}
      selected={isSelected}
      action={hasQuest ? both : directions}
    />
  );
});

const styles = StyleSheet.create({ sideBySide: { flexDirection: 'row', gap: 4 } });
