import { useDeferredValue } from 'react';
import { View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { useApp } from '@/components/AppContext';
import type { QuestDirections } from '@/components/place/useQuestDirections';
import { useHasPainted, useStableCallback, useTokens, useUnits } from '@/components/ui';
import { haptics } from '@/lib/device/haptics';
import { legsLeadingTo, type Day } from '@/lib/itinerary/days';
import type { Quest, Stop } from '@/lib/quest/types';

import { StopRow, type StopAction } from './StopRow';
import { LegLines } from './Timeline';
import { describeStop } from './wording';

/** As many as a screen shows. The rest are drawn after the tap that opened it has been answered. */
const FIRST_ROWS = 5;

export interface StopListProps {
  quest: Quest;
  nav: QuestDirections;
  scrollRef: AnimatedRef<Animated.ScrollView>;
  /** By waypoint id, while the phone is on the drive. */
  ahead: Map<string, number> | null;
  nextId: string | undefined;
  onOpenStop: (stop: Stop) => void;
}

interface DayStopsProps extends StopListProps {
  stops: Stop[];
  /** Absent until the legs are worked out. */
  day: Day | undefined;
}

/** One day's stops, each under the drive to it, and then the drive to the day's end. */
export function DayStops({ quest, stops, day, nav, scrollRef, ahead, nextId, onOpenStop }: DayStopsProps) {
  const { size } = useTokens();
  const units = useUnits();
  const isReadOnly = quest.status === 'completed';
  const { quests } = useApp();
  // Dragging and swiping cost more to build than the rows, so they are added a frame late.
  const hasGestures = useHasPainted();
  const shown = stops.slice(0, useDeferredValue(hasGestures ? Infinity : FIRST_ROWS));
  const first = quest.stops.indexOf(stops[0]!);
  const leads = legsLeadingTo(day?.legs ?? []);
  const move = (stop: Stop, index: number) => void quests.moveStop(quest.id, stop.id, first + index);

  const onAction = useStableCallback((stop: Stop, action: StopAction) => {
    if (action === 'open') onOpenStop(stop);
    else if (action === 'navigate') nav.open([stop.id]);
    else if (action === 'remove') void quests.removeStop(quest.id, stop.id);
    else move(stop, stops.indexOf(stop) + (action === 'earlier' ? -1 : 1));
  });

  function renderStop({ item: stop, index }: { item: Stop; index: number }) {
    const legs = leads.get(stop.id) ?? [];
    const approach = { times: legs.at(-1)?.times, since: day?.start, aheadM: ahead?.get(stop.id) };
    return (
      <View key={stop.id}>
        <LegLines legs={legs} since={day?.start} />
        <StopRow
          {...describeStop(stop, isReadOnly ? null : approach, units)}
          stop={stop}
          number={first + index + 1}
          isNext={stop.id === nextId}
          isReadOnly={isReadOnly}
          hasGestures={hasGestures}
          isNavigating={nav.isBusy([stop.id])}
          onAction={onAction}
        />
      </View>
    );
  }

  return (
    <>
      {!hasGestures && shown.map((item, index) => renderStop({ item, index }))}
      {hasGestures && shown.length > 0 && (
        <Sortable.Grid
          data={shown}
          columns={1}
          customHandle
          overDrag="vertical"
          activeItemScale={1.02}
          dragActivationDelay={0}
          dragActivationFailOffset={size.button}
          scrollableRef={scrollRef}
          onDragStart={() => haptics.tick()}
          onDragEnd={({ fromIndex, toIndex }) => shown[fromIndex] && move(shown[fromIndex], toIndex)}
          renderItem={renderStop}
        />
      )}
      <LegLines legs={leads.get(day?.legs.at(-1)?.to.id ?? '') ?? []} since={day?.start} />
    </>
  );
}
