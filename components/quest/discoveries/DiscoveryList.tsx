import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';

import { LongList, Pill, themedStyles, useBarClearance } from '@/components/ui';
import type { Discovery } from '@/lib/discovery/types';
import { countOf } from '@/lib/format/text';
import { picksOfNextHour, type Progress } from '@/lib/itinerary/progress';
import type { Quest } from '@/lib/quest/types';

import { StopUndo } from '../StopUndo';
import { DiscoveryRow } from './DiscoveryRow';
import { gapsWithin, leadsWithPicks } from './listing';
import { Picks } from './Picks';
import { EmptyNotice, GapNotice } from './SearchNotices';
import type { ListingControls } from './useListing';

interface DiscoveryListProps {
  quest: Quest;
  listing: ListingControls;
  /** Where the phone is, once the drive is under way. */
  here: Progress | undefined;
  /** The list scrolls to this place each time it is given anew. */
  selected: { id: string } | null;
}

export function DiscoveryList({ quest, listing, here, selected }: DiscoveryListProps) {
  const styles = useStyles();
  const clearance = useBarClearance();
  const list = useRef<FlashListRef<Discovery>>(null);
  const { rows, picks, sideTrips, filter, progress, newCount, revision, hold } = listing;
  const gaps = gapsWithin(progress.unsearched, filter, quest.routeDistanceM);
  const hasPicks = leadsWithPicks(listing, filter);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [revision]);
  const reveal = useEffectEvent((id: string) => {
    const index = rows.findIndex((place) => place.id === id);
    if (index >= 0) void list.current?.scrollToIndex({ index, animated: false });
  });
  useEffect(() => {
    if (selected) reveal(selected.id);
  }, [selected]);

  return (
    <View style={styles.fill}>
      {/* Outside the list, so that a part of the places never passes for all of them. */}
      {rows.length > 0 && gaps.length > 0 && !progress.isRunning && (
        <View style={styles.notice}>
          <GapNotice gaps={gaps} progress={progress} onRetry={listing.retry} />
        </View>
      )}
      <View style={styles.fill} onTouchStart={hold} onPointerDown={hold}>
        <LongList
          ref={list}
          data={rows}
          firstRows={4}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{ paddingBottom: clearance }}
          onScroll={({ nativeEvent }) => nativeEvent.contentOffset.y > 0 && hold()}
          renderItem={({ item: place }) => (
            <DiscoveryRow
              place={place}
              questId={quest.id}
              routeDistanceM={quest.routeDistanceM}
              hereM={here?.alongRouteM}
              isSelected={place.id === selected?.id}
              onUnfold={listing.unfold}
            />
          )}
          ListHeaderComponent={
            hasPicks ? (
              <Picks
                quest={quest}
                hereM={here?.alongRouteM}
                picks={picks}
                isPending={listing.arePicksPending}
                nextHour={here && picksOfNextHour(rows, here)}
                sideTrips={sideTrips}
              />
            ) : null
          }
          ListFooterComponent={hasPicks ? null : <Picks quest={quest} picks={[]} sideTrips={sideTrips} />}
          ListEmptyComponent={
            rows.length > 0 ? null : (
              <View style={styles.notice}>
                <EmptyNotice quest={quest} listing={listing} gaps={gaps} />
              </View>
            )
          }
        />
      </View>
      <View style={[styles.floating, { bottom: clearance - 32 }]}>
        {newCount > 0 && (
          <Pill
            kind="action"
            selected
            icon="refresh"
            label={`Show ${countOf(newCount, 'new place')}`}
            onPress={listing.refresh}
          />
        )}
        <StopUndo questId={quest.id} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  fill: { flex: 1 },
  notice: { paddingHorizontal: space.tray, paddingVertical: space.xs },
  floating: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
}));
