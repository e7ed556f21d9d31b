import type { FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';
import { usePlaceDirections } from '@/components/place/usePlaceDirections';
import { PickRail, PICKS_TITLE } from '@/components/placeList/PickRail';
import { StopUndo } from '@/components/quest/StopUndo';
import {
  DataCredit,
  LongList,
  Placeholder,
  themedStyles,
  Type,
  useStableCallback,
  useUnits,
} from '@/components/ui';
import type { Discovery } from '@/lib/discovery/types';
import type { Centre } from '@/lib/explore/explore';
import type { NearbyChoices } from '@/lib/explore/nearby';
import { formatRange } from '@/lib/format/units';
import { selectActive } from '@/lib/quest/quests';

import { LocationNotice } from './LocationNotice';
import { NearbyRow } from './NearbyRow';
import { NearbyFailure, NothingInRange } from './NearbyStatus';
import { useExplore } from './useExplore';

interface NearbyListProps {
  selectedId: string | null;
}

export const NearbyList = memo(function NearbyList({ selectedId }: NearbyListProps) {
  const styles = useStyles();
  const { quests } = useApp();
  const { centre, listed } = useExplore('centre', 'listed');
  const questId = useStore(quests.store, (state) => selectActive(state)?.id);
  if (!centre || !listed) {
    return (
      <ScrollView contentContainerStyle={styles.margins}>
        {centre ? <Placeholder label="Loading places" /> : <LocationNotice />}
      </ScrollView>
    );
  }
  return (
    <>
      <NearbyFailure />
      <Rows centre={centre} listed={listed} questId={questId} selectedId={selectedId} />
    </>
  );
});

interface RowsProps extends NearbyListProps {
  centre: Centre;
  listed: NearbyChoices;
  /** The active Quest's. */
  questId: string | undefined;
}

function Rows({ centre, listed, questId, selectedId }: RowsProps) {
  const styles = useStyles();
  const units = useUnits();
  const { places, picks, arePicksPending, beyond } = useExplore(
    'places',
    'picks',
    'arePicksPending',
    'beyond',
  );
  const { open, busyId, dialog } = usePlaceDirections();
  // One function for the list's life, so that an unchanged row is not drawn again.
  const onDirections = useStableCallback((place: Discovery) => open(place));
  const list = useRef<FlashListRef<Discovery>>(null);
  const rows = useMemo(() => [...places, ...beyond], [places, beyond]);
  const hasRoads = rows.length === 0 || rows.some(({ detour }) => detour !== null);
  const crossesStates = rows.some(({ state }) => state !== rows[0]?.state);

  const reveal = useEffectEvent((id: string | null) => {
    const index = rows.findIndex((place) => place.id === id);
    if (index >= 0) void list.current?.scrollToIndex({ index, animated: true });
  });
  useEffect(() => reveal(selectedId), [selectedId]);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [listed]);

  const rowOf = (place: Discovery) => ({
    place,
    centre,
    hasRoads,
    crossesStates,
    hasQuest: questId !== undefined,
    isOpening: place.id === busyId,
    onDirections,
  });
  const renderPlace = ({ item: place, index }: { item: Discovery; index: number }) => (
    <>
      {index === places.length && (
        <Type variant="kicker" color="clayInk" role="heading" style={styles.heading}>
          Beyond {formatRange(listed.rangeMiles, units)}
        </Type>
      )}
      <NearbyRow {...rowOf(place)} isSelected={place.id === selectedId} />
    </>
  );
  const header = (
    <View style={styles.header}>
      <View style={[styles.margins, styles.notices]}>
        <LocationNotice />
        {places.length === 0 && <NothingInRange rangeMiles={listed.rangeMiles} />}
        {!hasRoads && (
          <Type variant="caption" color="inkSoft">
            No road is known from here, so there are no drive times.
          </Type>
        )}
      </View>
      {/* "Best first" already leads with them. */}
      {listed.sort === 'closest' && (
        <PickRail
          isPending={arePicksPending}
          groups={[{ title: PICKS_TITLE, picks }]}
          renderCard={({ place, reason }) => <NearbyRow {...rowOf(place)} reason={reason} />}
        />
      )}
    </View>
  );

  return (
    <>
      <LongList
        ref={list}
        data={rows}
        firstRows={3}
        edition={places.length > 0 ? 'in range' : 'beyond'}
        renderItem={renderPlace}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={header}
      />
      <View style={styles.undo}>{questId && <StopUndo questId={questId} />}</View>
      <DataCredit shown={rows} />
      {dialog}
    </>
  );
}

const useStyles = themedStyles(({ space }) => ({
  margins: { paddingHorizontal: space.tray },
  header: { paddingTop: space.xxs, paddingBottom: 6 },
  notices: { gap: space.sm },
  heading: { paddingHorizontal: space.tray, paddingTop: space.md, paddingBottom: space.xs },
  undo: { paddingHorizontal: space.md },
}));
