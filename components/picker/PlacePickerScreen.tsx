import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';
import { ActionButton, goBack, themedStyles, Screen, SearchBox } from '@/components/ui';
import { createPicker } from '@/lib/picker/picker';
import { loadTowns } from '@/lib/places/towns';
import type { Spot } from '@/lib/places/types';

import { CurrentLocationRow } from './CurrentLocationRow';
import { Matches } from './Matches';

const TITLES = { start: 'Start', destination: 'Destination', via: 'Go via' };

export function PlacePickerScreen() {
  const styles = useStyles();
  const { planner, places, records } = useApp();
  const params = useLocalSearchParams<{ field?: string }>();
  const field = params.field === 'start' || params.field === 'via' ? params.field : 'destination';
  const [near] = useState(
    () => planner.store.getState()[field === 'start' ? 'destination' : 'start'] ?? undefined,
  );
  const [picker] = useState(() => createPicker({ places, records, loadTowns, near }));
  const { text, problem, isSearching } = useStore(picker.store);
  const hasChosen = useRef(false);
  useEffect(() => void picker.load(), [picker]);

  function finish(take: (spot: Spot) => unknown, spot: Spot) {
    // A second tap while the page slides away would go back twice.
    if (hasChosen.current) return;
    hasChosen.current = true;
    take(spot);
    goBack();
  }
  const setField = { start: planner.setStart, destination: planner.setDestination, via: planner.addVia }[
    field
  ];

  return (
    <Screen
      title={TITLES[field]}
      back
      scroll={false}
      actions={<ActionButton kind="plain" size="small" label="Cancel" onPress={goBack} />}
    >
      <View style={styles.search}>
        <SearchBox
          label="Search places"
          placeholder="Town, place or coordinates"
          value={text}
          onChangeText={picker.setText}
          onSubmit={() => void picker.submit()}
          busy={isSearching}
          error={problem}
          autoFocus
        />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.list}>
        {field === 'start' && text === '' && (
          <CurrentLocationRow onChoose={(spot) => finish(planner.startFromHere, spot)} />
        )}
        <Matches picker={picker} near={near} onChoose={(spot) => finish(setField, spot)} />
      </ScrollView>
    </Screen>
  );
}

const useStyles = themedStyles(({ space }) => ({
  search: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  list: { paddingHorizontal: space.lg, paddingBottom: space.xl },
}));
