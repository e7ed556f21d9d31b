import { router } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useApp } from '@/components/AppContext';
import { OutdoorMap } from '@/components/map/OutdoorMap';
import { ActionButton, goBack, makeStyles, Notice, Screen, StatTiles, Type, useUnits } from '@/components/ui';
import { haptics } from '@/lib/device/haptics';
import { formatMarker } from '@/lib/format/route';
import { formatDistance, type UnitSystem } from '@/lib/format/units';
import { toPosition } from '@/lib/geo/point';
import { CATEGORY_LABELS, kindOf } from '@/lib/places/categories';
import type { Quest } from '@/lib/quest/types';
import { AccessCard } from './AccessCard';
import { DetourCard } from './DetourCard';
import { FactList } from './FactList';
import { InfoCard } from './InfoCard';
import { MapPage } from './MapPage';
import { shownPlace, type ShownPlace } from './openPlaceDetail';
import { ShareButton } from './ShareButton';
import { useAnswer } from './useAnswer';
import { useHandoff } from './useHandoff';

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

function statsOf({ place, distanceM }: ShownPlace, quest: Quest | undefined, units: UnitSystem) {
  if (quest && 'offRouteM' in place) {
    return [
      { label: 'Off route', value: formatDistance(place.offRouteM, units) },
      { label: 'Along route', value: formatMarker(place.alongRouteM, quest.routeDistanceM, units) },
    ];
  }
  const awayM = distanceM ?? ('offRouteM' in place ? place.offRouteM : undefined);
  return awayM === undefined ? [] : [{ label: 'Distance', value: formatDistance(awayM, units) }];
}

function PlaceDetail(shown: ShownPlace) {
  const { place, questId } = shown;
  const styles = useStyles();
  const units = useUnits();
  const { directions, explore, planner, quests } = useApp();
  const { handOff, isOpening, failureDialog } = useHandoff();
  const quest = useStore(quests.store, ({ all }) => all.find(({ id }) => id === questId));
  const line = useStore(quests.store, ({ open }) => (open && open.id === questId ? open.line : undefined));
  const stop = quest?.stops.find((each) => each.place.id === place.id);
  const onRoute = quest && 'offRouteM' in place ? place : undefined;

  const stats = statsOf(shown, quest, units);
  const kind = kindOf(place.tags);
  const category = 'category' in place ? place.category : kind?.category;
  const kindLabel = 'kind' in place ? place.kind : (kind?.label ?? CATEGORY_LABELS[place.category].one);
  const categoryLabel = category && CATEGORY_LABELS[category].one;
  const pin = useMemo(() => ({ ...place, category: category ?? 'landmark' }), [place, category]);
  // A town or an address is driven to as it is.
  const isOutdoors = category !== undefined;
  const access = useAnswer(
    useCallback(() => directions.accessFor(pin), [directions, pin]),
    isOutdoors ? stop?.access : null,
  );
  const layers = useMemo(() => {
    const turnOff = line?.pointAt(line.locate(pin).alongM);
    return { places: [pin], routes: line && [line.path], fitTo: [pin, turnOff ?? pin].map(toPosition) };
  }, [pin, line]);

  const openDirections = () =>
    handOff(access.kind === 'known' ? directions.open(access.value ?? place) : directions.openPlace(pin));
  const planDrive = () => {
    const { lat, lon } = (access.kind === 'known' && access.value) || place;
    planner.setDestination({ lat, lon, label: place.name });
    router.dismissTo('/');
  };
  const exploreAround = () => {
    void explore.lookAround({ lat: place.lat, lon: place.lon, label: place.name });
    router.dismissTo('/explore');
  };

  return (
    <MapPage
      map={
        <OutdoorMap label={`Map of ${place.name}`} selectedPlaceId={place.id} chosenRoute={0} {...layers} />
      }
      buttons={
        <>
          {quest && onRoute && (
            <ActionButton
              kind="outlined"
              icon={stop ? 'checkmark' : 'add'}
              label={stop ? 'Added' : 'Add'}
              onPress={() => {
                haptics.tap();
                void quests.toggleStop(quest.id, onRoute);
              }}
            />
          )}
          <ActionButton
            label="Directions"
            icon="navigate-outline"
            busy={isOpening}
            onPress={() => void openDirections()}
            style={styles.fill}
          />
        </>
      }
    >
      <View style={styles.row}>
        <View style={styles.fill}>
          <Type variant="kicker" color="clayInk">
            {[...new Set([categoryLabel, kindLabel])].filter(Boolean).join(' · ')}
          </Type>
          <Type variant="screenHead" role="heading">
            {place.name}
          </Type>
        </View>
        <ShareButton place={place} />
      </View>
      {stats.length > 0 && <StatTiles stats={stats} />}
      {onRoute && <DetourCard place={onRoute} stored={stop?.detour} />}
      {isOutdoors && (
        <AccessCard
          place={place}
          access={access}
          onDriveToPlace={() => void handOff(directions.open(place))}
        />
      )}
      <FactList place={place} />
      <InfoCard
        isCaution
        icon="warning-outline"
        title="Before you go"
        message="Check access, closures, weather, fees, hours, difficulty and conditions with official sources."
      />
      {!quest && (
        <>
          <ActionButton
            kind="outlined"
            icon="compass-outline"
            label="Explore around here"
            onPress={exploreAround}
          />
          <ActionButton
            kind="outlined"
            icon="trail-sign-outline"
            label="Plan a drive here"
            onPress={planDrive}
          />
        </>
      )}
      {failureDialog}
    </MapPage>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
}));
