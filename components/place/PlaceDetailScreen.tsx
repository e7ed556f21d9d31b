import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';
import { AddStopButton } from '@/components/quest/AddStopButton';
import { StopUndo } from '@/components/quest/StopUndo';
import {
  ActionButton,
  goBack,
  Icon,
  Notice,
  Screen,
  themedStyles,
  Type,
  useIsCramped,
  useUnits,
} from '@/components/ui';
import { accessIn } from '@/lib/places/parking';
import { selectActive, selectQuest } from '@/lib/quest/quests';
import { findStopAt } from '@/lib/quest/stops';

import { detailsOf, parkingCredit, whereabouts } from './describePlace';
import { FactList } from './FactList';
import { GettingThere } from './GettingThere';
import { MapPage } from './MapPage';
import { OnwardButtons } from './OnwardButtons';
import { openPlaceDetail, shownPlaces, type ShownPlace } from './openPlaceDetail';
import { PlaceLinks } from './PlaceLinks';
import { PlaceMap } from './PlaceMap';
import { SameDetour } from './SameDetour';
import { ShareButton } from './ShareButton';
import { usePlaceDirections } from './usePlaceDirections';
import { useQuestDirections } from './useQuestDirections';
import { useRoadTo } from './useRoadTo';
import { useSameDetour } from './useSameDetour';
import { useTarget } from './useTarget';
import { useTowns } from './useTowns';
import { WhyGo } from './WhyGo';

export function PlaceDetailScreen() {
  const { at } = useLocalSearchParams();
  const [shown] = useState(() => shownPlaces.get(Number(at)));
  if (shown) return <PlaceDetail shown={shown} />;
  return (
    <Screen back>
      <Notice
        title="No place chosen"
        message="Pick a place from a Quest or from Explore."
        action={{ label: 'Go back', onPress: goBack }}
      />
    </Screen>
  );
}

function PlaceDetail({ shown }: { shown: ShownPlace }) {
  const { place, questId } = shown;
  const styles = useStyles();
  const units = useUnits();
  const isCramped = useIsCramped();
  const { quests } = useApp();
  // From Explore, the place can join the active Quest.
  const quest = useStore(quests.store, questId ? selectQuest(questId) : selectActive);
  const ownQuest = questId ? quest : undefined;
  const route = useStore(quests.store, ({ open }) => ownQuest && open?.routes[ownQuest.routeIndex]);
  const stop = findStopAt(quest?.stops ?? [], place.id);

  const parking = useTarget(place, quest, stop);
  const { lookup, target } = parking;
  const isSettled = lookup !== undefined && lookup.status !== 'finding';
  const { travel, sideRoad, line } = useRoadTo(shown, ownQuest, isSettled ? target : undefined);
  const others = useSameDetour(place, ownQuest, sideRoad);
  const towns = useTowns(place);
  const { facts, linked } = detailsOf(place, towns?.nearest, units);

  const direct = usePlaceDirections(questId);
  const onRoad = useQuestDirections(stop && ownQuest);
  const run = stop && ownQuest && [stop.id];
  const isPlanning = ownQuest !== undefined && ownQuest.status !== 'completed' && !stop;

  const add = (
    <AddStopButton
      questId={questId}
      place={place}
      size="regular"
      isMain={questId !== undefined}
      compact={!questId && isCramped}
    />
  );
  const buttons = (
    <>
      {!questId && add}
      <ActionButton
        kind={isPlanning ? 'outlined' : 'solid'}
        label="Directions"
        icon="navigate-outline"
        busy={direct.busyId !== undefined || (run && onRoad.isBusy(run))}
        onPress={() => (run ? onRoad.open(run) : direct.open(place))}
        style={styles.fill}
      />
      {questId && add}
    </>
  );
  const roads = travel ? [travel] : [];
  return (
    <MapPage
      map={
        <PlaceMap
          place={place}
          line={line}
          others={others}
          onPressOther={(other) => openPlaceDetail({ place: other, questId })}
        />
      }
      shown={[
        place,
        ...others,
        ...roads,
        ...(route ? [route] : []),
        ...parkingCredit(place, accessIn(lookup)),
      ]}
      corner={<ShareButton place={place} target={target} access={accessIn(lookup)} />}
      buttons={buttons}
      toast={
        <>
          {onRoad.notice}
          {quest && <StopUndo questId={quest.id} />}
        </>
      }
    >
      <WhyGo place={place} where={whereabouts(place, towns?.landmark)} />
      <GettingThere
        shown={shown}
        quest={quest}
        stop={stop}
        travel={travel}
        parking={parking}
        onDriveToPlace={() => direct.openPlaceItself(place)}
      />
      {questId && <SameDetour place={place} others={others} questId={questId} />}
      <FactList place={place} facts={facts} />
      <PlaceLinks place={place} linked={linked} />
      <View style={styles.safety}>
        <Icon name="information-circle-outline" color="inkSoft" />
        <Type variant="aside" color="inkSoft" style={styles.words}>
          Before you go, check access, closures, weather, fees, hours, difficulty and conditions with official
          sources.
        </Type>
      </View>
      {!questId && <OnwardButtons place={place} target={target} />}
      {direct.dialog}
    </MapPage>
  );
}

const useStyles = themedStyles(({ space }) => ({
  fill: { flexGrow: 1, flexShrink: 1, flexBasis: 'auto', paddingHorizontal: space.md },
  safety: { flexDirection: 'row', gap: space.md, paddingHorizontal: space.md, paddingVertical: space.xs },
  words: { flex: 1 },
}));
