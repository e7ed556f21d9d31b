import { useDeferredValue, useMemo, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type Animated from 'react-native-reanimated';
import { useAnimatedRef } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useApp } from '@/components/AppContext';
import { MapButton } from '@/components/map/MapButton';
import { MapPage } from '@/components/place/MapPage';
import { openPlaceDetail } from '@/components/place/openPlaceDetail';
import { useQuestDirections } from '@/components/place/useQuestDirections';
import { ActionButton, AfterFirstPaint, themedStyles, useAfterPaint, useHasSidePanel } from '@/components/ui';
import { useIsUnlocked } from '@/components/unlock/useIsUnlocked';
import { useUpgradeThen } from '@/components/unlock/useUpgradeThen';
import { onceUnderWay } from '@/lib/itinerary/progress';
import { driveStatus } from '@/lib/itinerary/status';
import type { Stop } from '@/lib/quest/types';

import { PlanAgainButton } from '../PlanAgainButton';
import { QuestGate, type QuestProps } from '../QuestGate';
import { ShareQuest } from '../share/ShareQuest';
import { StopUndo } from '../StopUndo';
import { useItinerary, useProgress } from '../useItinerary';
import { DoublingBack } from './DoublingBack';
import { Itinerary } from './Itinerary';
import { NextHour } from './NextHour';
import { PassedStop } from './PassedStop';
import { PlanTools } from './PlanTools';
import { RoadsNotice } from './PreviewList';
import { QuestDialogs, type ShowDialog } from './QuestDialogs';
import { QuestHeading } from './QuestHeading';
import { QuestMap } from './QuestMap';

/** Of the window. The small map leaves room for five stops on a usual phone. */
const MAP_SHARES = { small: 0.24, large: 0.62 };
const LEAST_MAP = 150;

export function QuestDetailScreen() {
  const dialogs = useRef<ShowDialog>(null);
  const show: ShowDialog = (dialog) => dialogs.current?.(dialog);
  return (
    <QuestGate>
      {(props) => (
        <>
          <LateQuestDetail {...props} show={show} />
          <QuestDialogs {...props} ref={dialogs} />
        </>
      )}
    </QuestGate>
  );
}

type QuestDetailProps = QuestProps & { show: ShowDialog };

/** A dialog closes before the page shows what it changed, unless a new status moves the page's buttons. */
function LateQuestDetail(props: QuestDetailProps) {
  const late = useAfterPaint(props);
  return <QuestDetail {...(late.quest.status === props.quest.status ? late : props)} />;
}

function QuestDetail({ show, ...props }: QuestDetailProps) {
  const { quest, open } = props;
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const hasSidePanel = useHasSidePanel();
  const nav = useQuestDirections(quest);
  const isUnlocked = useIsUnlocked();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const { quests } = useApp();
  /** Whoever goes on to the clock or the days has accepted the stops, and needs the room that Undo covers. */
  function showSchedule(dialog: 'days' | 'departure') {
    quests.dismissUndo();
    show(dialog);
  }
  const upgradeThenSave = useUpgradeThen(() => show('save'), 'saved');
  const [isMapLarge, setIsMapLarge] = useState(false);
  const answer = useItinerary(props);
  const progress = useProgress(props);
  const { data: itinerary } = answer;
  const { id, stops, status } = quest;
  const { passed, next, today, ahead } = useMemo(
    () => driveStatus(stops, itinerary?.days ?? [], progress),
    [stops, itinerary, progress],
  );
  const underWay = onceUnderWay(progress);
  const isCompleted = status === 'completed';
  const mapHeight = Math.max(top + LEAST_MAP, height * MAP_SHARES[isMapLarge ? 'large' : 'small']);

  const openStop = ({ id: stopId, place }: Stop) =>
    isCompleted ? openPlaceDetail({ place, questId: id }) : show({ stopId });

  const nextId = progress ? next?.id : undefined;
  const save = {
    label: status === 'active' ? 'Save Quest' : 'Rename',
    icon: isUnlocked ? undefined : ('lock-closed-outline' as const),
    onPress: () => (isUnlocked ? show('save') : upgradeThenSave()),
  };
  const complete = { label: 'Complete', onPress: () => show('complete') };
  // What the Quest lacks comes first. On the road the other moves below the list, to make room for Navigate.
  const [first, second] = status === 'active' && (!underWay || nextId) ? [save, complete] : [complete, save];

  // A long list follows a moment later, so that the tap that changed it is answered first.
  const list = useDeferredValue(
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
      onSetDeparture={() => showSchedule('departure')}
      onChangeNight={(night) => show({ night })}
    />,
  );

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
            onSpare={() => show({ spareFromM: underWay?.alongRouteM ?? 0 })}
            onDays={() => showSchedule('days')}
          />
        )}
        {answer.isError && <RoadsNotice answer={answer} />}
        {passed[0] && <PassedStop questId={id} stop={passed[0]} othersCount={passed.length - 1} />}
        <AfterFirstPaint>{!isCompleted && <DoublingBack {...props} />}</AfterFirstPaint>
        {underWay && <NextHour quest={quest} progress={underWay} />}
        {list}
        {!isCompleted && (
          <View style={styles.footer}>
            <ActionButton
              kind="plain"
              size="small"
              icon="search"
              label="Search for a stop"
              onPress={() => show('search')}
            />
            {nextId && <ActionButton {...second} kind="plain" size="small" />}
          </View>
        )}
      </View>
    </MapPage>
  );
}

const useStyles = themedStyles(({ space }) => ({
  corner: { flexDirection: 'row', gap: space.sm },
  body: { gap: space.sm, marginTop: -space.sm },
  footer: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.xs },
}));
