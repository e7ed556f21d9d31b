import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import type Animated from 'react-native-reanimated';
import { useAnimatedRef } from 'react-native-reanimated';
import { useApp } from '@/components/AppContext';
import { OutdoorMap } from '@/components/map/OutdoorMap';
import { MapPage } from '@/components/place/MapPage';
import { useQuestDirections } from '@/components/place/useQuestDirections';
import { ActionButton, Dialog, themedStyles, Pill, Type, useUnits } from '@/components/ui';
import { useIsUnlocked } from '@/components/unlock/useIsUnlocked';
import { useUpgradeThen } from '@/components/unlock/useUpgradeThen';
import { haptics } from '@/lib/device/haptics';
import { countOf, joinFacts } from '@/lib/format/text';
import { formatDate, formatDriveTime } from '@/lib/format/time';
import { formatWholeDistance, type UnitSystem } from '@/lib/format/units';
import { toPosition } from '@/lib/geo/point';
import { totalsOf } from '@/lib/quest/drivePlan';
import { isInRouteOrder, sortByRoute } from '@/lib/quest/stops';
import type { Quest } from '@/lib/quest/types';
import { PlanAgainButton } from '../PlanAgainButton';
import { QuestGate, type QuestProps } from '../QuestGate';
import { ShareQuest } from '../share/ShareQuest';
import { StopUndo } from '../StopUndo';
import { Itinerary } from './Itinerary';
import { NavigateAll } from './NavigateAll';
import { SaveDialog } from './SaveDialog';
import { StopSearchDialog } from './StopSearchDialog';

export const QuestDetailScreen = () => <QuestGate>{(props) => <QuestDetail {...props} />}</QuestGate>;

function statusOf({ status, completedAt }: Quest): string {
  if (completedAt !== null) return `Completed ${formatDate(completedAt)}`;
  return status === 'saved' ? 'Saved Quest' : 'Active Quest';
}

function summaryOf(quest: Quest, units: UnitSystem): string {
  const { distanceM, durationS } = totalsOf(quest);
  const drive = joinFacts(formatWholeDistance(distanceM, units), formatDriveTime(durationS));
  if (quest.stops.length === 0) return joinFacts(drive, 'No stops yet');
  return joinFacts(`About ${drive} with detours`, countOf(quest.stops.length, 'stop'));
}

function QuestDetail({ quest, open }: QuestProps) {
  const styles = useStyles();
  const units = useUnits();
  const isUnlocked = useIsUnlocked();
  const { quests } = useApp();
  const nav = useQuestDirections(quest);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [dialog, setDialog] = useState<'save' | 'complete' | 'search' | null>(null);
  const { id, stops, status } = quest;
  const routes = useMemo(() => [open.line.path], [open.line]);
  const pins = useMemo(() => stops.map(({ place }) => place), [stops]);
  const fitTo = useMemo(() => open.line.path.concat(pins.map(toPosition)), [open.line, pins]);
  const isCompleted = status === 'completed';
  const upgradeThenSave = useUpgradeThen(() => setDialog('save'), 'saved');
  const closeDialog = () => setDialog(null);

  async function complete() {
    closeDialog();
    if (!(await quests.complete(id))) return;
    haptics.success();
    router.dismissTo('/');
    if (isUnlocked) router.push('/history');
  }

  return (
    <MapPage
      scrollRef={scrollRef}
      shown={[...open.routes, ...pins]}
      corner={<ShareQuest quest={quest} open={open} />}
      toast={
        <>
          {nav.notice}
          <StopUndo questId={id} />
        </>
      }
      map={
        <OutdoorMap
          label={`Map of ${quest.name}`}
          routes={routes}
          chosenRoute={0}
          stops={pins}
          start={quest.start}
          destination={quest.destination}
          fitTo={fitTo}
        />
      }
      buttons={
        <>
          {isCompleted ? (
            <PlanAgainButton quest={quest} style={styles.button} />
          ) : (
            <ActionButton
              kind={status === 'saved' ? 'solid' : 'outlined'}
              label="Complete"
              onPress={() => setDialog('complete')}
              style={styles.button}
            />
          )}
          <ActionButton
            kind={status === 'active' ? 'solid' : 'outlined'}
            icon={isUnlocked ? undefined : 'lock-closed-outline'}
            label={status === 'active' ? 'Save Quest' : 'Rename'}
            onPress={() => (isUnlocked ? setDialog('save') : upgradeThenSave())}
            style={styles.button}
          />
        </>
      }
    >
      <View>
        <Type variant="kicker" color="clayInk">
          {statusOf(quest)}
        </Type>
        <Type variant="screenHead" role="heading">
          {quest.name}
        </Type>
        <Type variant="aside" color="inkSoft">
          {summaryOf(quest, units)}
        </Type>
      </View>
      {!isCompleted && (
        <View style={styles.pills}>
          <Pill
            kind="action"
            icon="add"
            label="Add stops"
            onPress={() => router.dismissTo(`/quest/${id}/discoveries`)}
          />
          {stops.some(({ outcome }) => !outcome) && <NavigateAll quest={quest} nav={nav} />}
        </View>
      )}
      <Itinerary quest={quest} scrollRef={scrollRef} nav={nav} />
      {!isCompleted && (
        <View style={styles.pills}>
          <Pill kind="action" icon="search" label="Search for a stop" onPress={() => setDialog('search')} />
          {!isInRouteOrder(stops) && (
            <Pill
              kind="action"
              icon="swap-vertical"
              label="Sort by route"
              onPress={() => void quests.setStops(id, sortByRoute(stops), 'Sorted by route')}
            />
          )}
        </View>
      )}
      {dialog === 'save' && <SaveDialog quest={quest} onClose={closeDialog} />}
      {dialog === 'search' && <StopSearchDialog quest={quest} open={open} onClose={closeDialog} />}
      <Dialog
        visible={dialog === 'complete'}
        title="Complete this Quest?"
        message={`It moves to Quest History${isUnlocked ? '' : ', which opens with the full version'}.`}
        action={{ label: 'Complete Quest', onPress: () => void complete() }}
        onClose={closeDialog}
      />
    </MapPage>
  );
}

const useStyles = themedStyles(({ space }) => ({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.xs },
}));
