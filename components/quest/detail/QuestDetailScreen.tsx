import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type Animated from 'react-native-reanimated';
import { useAnimatedRef } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MapButton } from '@/components/map/MapButton';
import { MapPage } from '@/components/place/MapPage';
import { openPlaceDetail } from '@/components/place/openPlaceDetail';
import { useQuestDirections } from '@/components/place/useQuestDirections';
import { ActionButton, themedStyles, useHasSidePanel } from '@/components/ui';
import { onceUnderWay } from '@/lib/itinerary/progress';
import { standingOf } from '@/lib/itinerary/standing';
import type { Stop } from '@/lib/quest/types';

import { PlanAgainButton } from '../PlanAgainButton';
import { QuestGate, type QuestProps } from '../QuestGate';
import { ShareQuest } from '../share/ShareQuest';
import { StopUndo } from '../StopUndo';
import { useItinerary, useProgress } from '../useItinerary';
import { DaysDialog } from './DaysDialog';
import { DepartureDialog } from './DepartureDialog';
import { DoublingBack } from './DoublingBack';
import { Itinerary } from './Itinerary';
import { NextHour } from './NextHour';
import { NightDialog } from './NightDialog';
import { PassedStop } from './PassedStop';
import { PlanTools } from './PlanTools';
import { RoadsNotice } from './PreviewList';
import { QuestHeading } from './QuestHeading';
import { QuestMap } from './QuestMap';
import { SpareDialog } from './SpareDialog';
import { StopDialog } from './StopDialog';
import { StopSearchDialog } from './StopSearchDialog';
import { useQuestEnding } from './useQuestEnding';

/** Of the window. The small map leaves room for five stops on a usual phone. */
const MAP_SHARES = { small: 0.24, large: 0.62 };
const LEAST_MAP = 150;

type OpenDialog = 'search' | 'spare' | 'days' | 'departure' | { stopId: string } | { night: number } | null;

export const QuestDetailScreen = () => <QuestGate>{(props) => <QuestDetail {...props} />}</QuestGate>;

function QuestDetail(props: QuestProps) {
  const { quest, open } = props;
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const hasSidePanel = useHasSidePanel();
  const nav = useQuestDirections(quest);
  const ending = useQuestEnding(quest);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [dialog, setDialog] = useState<OpenDialog>(null);
  const [isMapLarge, setIsMapLarge] = useState(false);
  const answer = useItinerary(props);
  const progress = useProgress(props);
  const { data: itinerary } = answer;
  const { id, stops, status } = quest;
  const { passed, next, today, ahead } = standingOf(stops, itinerary?.days ?? [], progress);
  const underWay = onceUnderWay(progress);
  const isCompleted = status === 'completed';
  const mapHeight = Math.max(top + LEAST_MAP, height * MAP_SHARES[isMapLarge ? 'large' : 'small']);

  const asked = { ...props, onClose: () => setDialog(null) };
  const chosen = typeof dialog === 'object' ? dialog : null;
  const chosenStop = chosen && 'stopId' in chosen && stops.find((stop) => stop.id === chosen.stopId);
  const openStop = ({ id: stopId, place }: Stop) =>
    isCompleted ? openPlaceDetail({ place, questId: id }) : setDialog({ stopId });

  const nextId = progress ? next?.id : undefined;
  const { save, complete } = ending;
  // What the Quest lacks comes first. On the road the other moves below the list, to make room for Navigate.
  const [first, second] = status === 'active' && (!underWay || nextId) ? [save, complete] : [complete, save];

  return (
    <MapPage
      scrollRef={scrollRef}
      mapHeight={mapHeight}
      shown={[...open.routes, ...stops.map(({ place }) => place)]}
      corner={
        <View style={styles.corner}>
          {!hasSidePanel && (
            <MapButton
              icon={isMapLarge ? 'contract-outline' : 'expand-outline'}
              label={isMapLarge ? 'Smaller map' : 'Larger map'}
              onPress={() => setIsMapLarge(!isMapLarge)}
            />
          )}
          <ShareQuest {...props} days={itinerary?.days} />
        </View>
      }
      toast={
        <>
          {nav.notice}
          <StopUndo questId={id} />
        </>
      }
      map={
        <QuestMap
          {...props}
          drive={itinerary?.path}
          you={progress?.fix}
          height={mapHeight}
          onOpenStop={openStop}
        />
      }
      buttons={
        <>
          <ActionButton {...(nextId ? first : second)} kind="outlined" style={styles.button} />
          {isCompleted ? (
            <PlanAgainButton quest={quest} style={styles.button} />
          ) : (
            <ActionButton
              {...(nextId
                ? { label: 'Navigate to next', busy: nav.isBusy([nextId]), onPress: () => nav.open([nextId]) }
                : first)}
              style={styles.button}
            />
          )}
        </>
      }
    >
      <View style={styles.body}>
        <QuestHeading
          {...props}
          next={
            underWay &&
            next && { name: next.name || quest.destination.label, aheadM: ahead?.get(next.id) ?? 0 }
          }
        />
        {!isCompleted && (
          <PlanTools
            quest={quest}
            usedS={itinerary?.extraS}
            onSpare={() => setDialog('spare')}
            onDays={() => setDialog('days')}
          />
        )}
        {answer.isError && <RoadsNotice answer={answer} />}
        {passed[0] && <PassedStop questId={id} stop={passed[0]} othersCount={passed.length - 1} />}
        {!isCompleted && <DoublingBack {...props} />}
        {underWay && <NextHour quest={quest} progress={underWay} />}
        <Itinerary
          quest={quest}
          days={itinerary?.days ?? []}
          today={today}
          nav={nav}
          scrollRef={scrollRef}
          ahead={ahead}
          nextId={nextId}
          passedIds={passed.map((stop) => stop.id)}
          onOpenStop={openStop}
          onSetDeparture={() => setDialog('departure')}
          onChangeNight={(night) => setDialog({ night })}
        />
        {!isCompleted && (
          <View style={styles.footer}>
            <ActionButton
              kind="plain"
              size="small"
              icon="search"
              label="Search for a stop"
              onPress={() => setDialog('search')}
            />
            {nextId && <ActionButton {...second} kind="plain" size="small" />}
          </View>
        )}
      </View>
      {dialog === 'search' && <StopSearchDialog {...asked} />}
      {dialog === 'spare' && <SpareDialog {...asked} fromM={underWay?.alongRouteM ?? 0} />}
      {dialog === 'days' && <DaysDialog {...asked} />}
      {dialog === 'departure' && <DepartureDialog {...asked} />}
      {chosenStop && <StopDialog {...asked} stop={chosenStop} />}
      {chosen && 'night' in chosen && <NightDialog {...asked} night={chosen.night} />}
      {ending.dialogs}
    </MapPage>
  );
}

const useStyles = themedStyles(({ space }) => ({
  corner: { flexDirection: 'row', gap: space.sm },
  body: { gap: space.sm, marginTop: -space.sm },
  footer: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.xs },
}));
