import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { LongList, themedStyles, Pill, useBarClearance } from '@/components/ui';
import type { Discovery } from '@/lib/discovery/types';
import { countOf } from '@/lib/format/text';
import type { QuestProps } from '../QuestGate';
import { DiscoveryRow } from './DiscoveryRow';
import { gapsWithin } from './listing';
import { EmptyNotice, GapNotice } from './SearchNotices';
import type { ListingControls } from './useListing';

interface DiscoveryListProps extends QuestProps {
  listing: ListingControls;
  /** The list scrolls to this place each time it is given anew. */
  selected: { id: string } | null;
  /** Scrolls with the rows, above them. */
  header: ReactNode;
}

export function DiscoveryList({ quest, listing, selected, header }: DiscoveryListProps) {
  const styles = useStyles();
  const clearance = useBarClearance();
  const list = useRef<FlashListRef<Discovery>>(null);
  const { rows, newCount, revision, hold } = listing;
  const { progress } = listing;
  const gaps = gapsWithin(progress.unsearched, listing.filter, quest.routeDistanceM);
  const stopIds = new Set(quest.stops.map(({ place }) => place.id));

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
      <View style={styles.fill} onTouchStart={hold} onPointerDown={hold}>
        <LongList
          ref={list}
          data={rows}
          contentContainerStyle={{ ...styles.content, paddingBottom: clearance }}
          onScroll={({ nativeEvent }) => nativeEvent.contentOffset.y > 0 && hold()}
          renderItem={({ item: place }) => (
            <DiscoveryRow
              place={place}
              questId={quest.id}
              routeDistanceM={quest.routeDistanceM}
              isStop={stopIds.has(place.id)}
              isSelected={place.id === selected?.id}
            />
          )}
          ListHeaderComponent={
            <>
              {header ? <View style={styles.above}>{header}</View> : null}
              {rows.length > 0 && gaps.length > 0 && !progress.isRunning && (
                <View style={styles.above}>
                  <GapNotice gaps={gaps} failure={progress.failure} onRetry={listing.retry} />
                </View>
              )}
            </>
          }
          ListEmptyComponent={
            rows.length > 0 ? null : (
              <EmptyNotice quest={quest} listing={listing} gaps={gaps} progress={progress} />
            )
          }
        />
      </View>
      {newCount > 0 && (
        <View style={[styles.news, { bottom: clearance - 20 }]}>
          <Pill
            kind="action"
            selected
            icon="refresh"
            label={`Show ${countOf(newCount, 'new place')}`}
            onPress={listing.refresh}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  fill: { flex: 1 },
  content: { paddingHorizontal: space.tray },
  above: { paddingBottom: space.sm },
  news: { position: 'absolute', alignSelf: 'center' },
}));
