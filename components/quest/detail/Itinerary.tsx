import { View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { useApp } from '@/components/AppContext';
import { openPlaceDetail } from '@/components/place/openPlaceDetail';
import type { QuestDirections } from '@/components/place/useQuestDirections';
import { themedStyles, useTokens } from '@/components/ui';
import { haptics } from '@/lib/device/haptics';
import { DESTINATION } from '@/lib/directions/run';
import type { Quest, Stop } from '@/lib/quest/types';
import { EndLine } from './EndLine';
import { StopLine } from './StopLine';

interface ItineraryProps {
  quest: Quest;
  scrollRef: AnimatedRef<Animated.ScrollView>;
  nav: QuestDirections;
}

export function Itinerary({ quest, scrollRef, nav }: ItineraryProps) {
  const styles = useStyles();
  const { space, size } = useTokens();
  const { quests } = useApp();
  const { id, stops } = quest;
  const next = quest.status === 'completed' ? undefined : stops.find(({ outcome }) => !outcome);

  const move = (stop: Stop, from: number, to: number) => {
    if (to !== from && to >= 0 && to < stops.length)
      void quests.setStops(id, stops.toSpliced(from, 1).toSpliced(to, 0, stop));
  };

  return (
    <View style={styles.list}>
      <View style={styles.thread} />
      <EndLine end="Start" name={quest.start.label} />
      {stops.length > 0 && (
        <Sortable.Grid
          data={stops}
          columns={1}
          customHandle
          rowGap={space.sm}
          overDrag="vertical"
          activeItemScale={1.02}
          dragActivationDelay={0}
          dragActivationFailOffset={size.button}
          scrollableRef={scrollRef}
          onDragStart={() => haptics.tick()}
          onDragEnd={({ fromIndex, toIndex }) => {
            const stop = stops[fromIndex];
            if (stop) move(stop, fromIndex, toIndex);
          }}
          renderItem={({ item: stop, index }) => (
            <StopLine
              stop={stop}
              number={index + 1}
              isNext={stop.id === next?.id}
              isReadOnly={quest.status === 'completed'}
              routeDistanceM={quest.routeDistanceM}
              onOpen={() => openPlaceDetail({ place: stop.place, questId: id })}
              onNavigate={() => nav.open([stop.id])}
              onToggleVisited={() => {
                haptics.tick();
                void quests.changeStop(id, stop.id, { outcome: stop.outcome ? null : 'visited' });
              }}
              onMove={(by) => move(stop, index, index + by)}
              onRemove={() => void quests.removeStop(id, stop.id)}
            />
          )}
        />
      )}
      <EndLine end="Destination" name={quest.destination.label} onNavigate={() => nav.open([DESTINATION])} />
    </View>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  list: { gap: space.md },
  thread: { position: 'absolute', top: 20, bottom: 20, left: 26, width: 2, backgroundColor: colors.ruleBold },
}));
