import { View } from 'react-native';
import { useStore } from 'zustand';
import { useApp } from '@/components/AppContext';
import { AddStopButton } from '@/components/quest/AddStopButton';
import { StopUndo } from '@/components/quest/StopUndo';
import {
  ActionButton,
  goBack,
  themedStyles,
  Notice,
  Screen,
  StatTiles,
  Type,
  useUnits,
} from '@/components/ui';
import { haptics } from '@/lib/device/haptics';
import { stateOf } from '@/lib/discovery/filter';
import { isOutdoors } from '@/lib/places/place';
import type { AccessPoint } from '@/lib/places/types';
import type { TargetChoice } from '@/lib/quest/stopTarget';
import { AccessCard } from './AccessCard';
import { distancesOf, kickerOf } from './describePlace';
import { FactList } from './FactList';
import { InfoCard } from './InfoCard';
import { MapPage } from './MapPage';
import { OnwardButtons } from './OnwardButtons';
import { shownPlace, type ShownPlace } from './openPlaceDetail';
import { PlaceMap } from './PlaceMap';
import { ShareButton } from './ShareButton';
import { usePlaceDirections } from './usePlaceDirections';
import { useTarget } from './useTarget';

export function PlaceDetailScreen() {
  const shown = useStore(shownPlace);
  if (shown) return <PlaceDetail key={shown.place.id} {...shown} />;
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

function PlaceDetail(shown: ShownPlace) {
  const { place, questId } = shown;
  const styles = useStyles();
  const units = useUnits();
  const { quests } = useApp();
  const { open, openPlaceItself, busyId, dialog } = usePlaceDirections(questId);
  const quest = useStore(quests.store, ({ all }) => all.find(({ id }) => id === questId));
  const stop = quest?.stops.find((each) => each.place.id === place.id);
  const onRoute = quest && 'offRouteM' in place ? place : undefined;
  const { lookup, target } = useTarget(place, quest, stop);
  const state = { label: 'State', value: stateOf(place) };

  /** A stop keeps the choice for Navigate. Any other place has nowhere to keep it, so the drive starts. */
  function choose(choice: TargetChoice, parking: AccessPoint) {
    if (!quest || !stop || quest.status === 'completed') return openPlaceItself(place);
    haptics.tick();
    void quests.setTarget(quest.id, stop.id, choice, parking);
  }

  const buttons = (
    <>
      {quest && onRoute && <AddStopButton questId={quest.id} place={onRoute} size="regular" />}
      <ActionButton
        label="Directions"
        icon="navigate-outline"
        busy={busyId !== undefined}
        onPress={() => open(place)}
        style={styles.fill}
      />
    </>
  );
  return (
    <MapPage
      map={<PlaceMap place={place} questId={questId} />}
      shown={[place]}
      corner={<ShareButton place={place} />}
      buttons={buttons}
      toast={quest && <StopUndo questId={quest.id} />}
    >
      <View>
        <Type variant="kicker" color="clayInk">
          {kickerOf(shown)}
        </Type>
        <Type variant="screenHead" role="heading">
          {place.name}
        </Type>
      </View>
      <StatTiles stats={[...distancesOf(shown, quest, units), ...(onRoute ? [] : [state])]} />
      {isOutdoors(place) && (
        <AccessCard place={place} lookup={lookup} declined={stop?.declinedAccess} onChoose={choose} />
      )}
      <FactList place={place} leading={onRoute ? [state] : []} />
      <InfoCard
        isCaution
        icon="warning-outline"
        title="Before you go"
        message="Check access, closures, weather, fees, hours, difficulty and conditions with official sources."
      />
      {!quest && <OnwardButtons place={place} target={target} />}
      {dialog}
    </MapPage>
  );
}

const useStyles = themedStyles(() => ({ fill: { flex: 1 } }));
