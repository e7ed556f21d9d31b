import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';
import { ActionButton, Dialog, goBack, Screen, TextField, Type } from '@/components/ui';
import { serversSchema } from '@/lib/places/servers';
import type { Servers } from '@/lib/places/types';

const FIELDS = [
  {
    name: 'osrmUrl',
    label: 'Routes (OSRM)',
    hint: 'Receives the coordinates of your start, destination and stops.',
    inputMode: 'url',
  },
  {
    name: 'overpassUrl',
    label: 'Places (Overpass)',
    hint: 'Receives the areas to search, along a route or around you.',
    inputMode: 'url',
  },
  {
    name: 'nominatimUrl',
    label: 'Search (Nominatim)',
    hint: 'Receives your search text, the area to search and places near state borders.',
    inputMode: 'url',
  },
  {
    name: 'contact',
    label: 'Contact',
    hint: 'Sent with each request, so that a server’s operator can reach whoever runs this app.',
    inputMode: 'email',
  },
] as const;

const BLANK: Servers = { osrmUrl: '', overpassUrl: '', nominatimUrl: '', contact: '' };

export function MapDataScreen() {
  const { settings, explore, planner } = useApp();
  const navigation = useNavigation();
  const servers = useStore(settings.store, (state) => state.servers);
  const [draft, setDraft] = useState(servers ?? BLANK);
  const [showsErrors, setShowsErrors] = useState(false);
  const [isDone, setIsDone] = useState(false);
  const [heldExit, setHeldExit] = useState<NavigationAction | null>(null);
  const checked = serversSchema.safeParse(draft);
  const isEdited = FIELDS.some(({ name }) => draft[name] !== (servers ?? BLANK)[name]);

  // Also holds back the edge swipe and Android's back button.
  usePreventRemove(isEdited && !isDone, ({ data }) => setHeldExit(data.action));
  useEffect(() => {
    if (isDone) goBack();
  }, [isDone]);

  function apply(next: Servers | null) {
    void settings.update({ servers: next });
    // What the former servers gave must not stay on screen under the new ones' credit.
    explore.reset();
    planner.reset();
    setIsDone(true);
  }

  function discard() {
    setHeldExit(null);
    if (heldExit) navigation.dispatch(heldExit);
  }

  const save = () => (checked.success ? apply(checked.data) : setShowsErrors(true));
  const errorOf = (name: keyof Servers) =>
    showsErrors ? checked.error?.issues.find(({ path }) => path[0] === name)?.message : null;

  return (
    <Screen title="Map data" back footer={<ActionButton label="Save" disabled={!isEdited} onPress={save} />}>
      <Type color="inkSoft">
        {servers
          ? 'Routes, places and search come from these OpenStreetMap servers.'
          : 'The app is using its built-in atlas. OpenStreetMap servers add to it.'}
      </Type>
      {FIELDS.map(({ name, ...field }) => (
        <TextField
          key={name}
          {...field}
          value={draft[name]}
          error={errorOf(name)}
          autoCapitalize="none"
          autoCorrect={false}
          onChangeText={(text) => setDraft((current) => ({ ...current, [name]: text }))}
        />
      ))}
      <Type variant="aside" color="inkSoft">
        Where a base map is shown, Google receives the area on screen.
      </Type>
      {servers !== settings.builtInServers && (
        <ActionButton
          label={settings.builtInServers ? 'Use the built-in servers' : 'Use the atlas alone'}
          kind="outlined"
          onPress={() => apply(settings.builtInServers)}
        />
      )}
      <Dialog
        visible={heldExit !== null}
        title="Discard your changes?"
        action={{ label: 'Discard', destructive: true, onPress: discard }}
        cancelLabel="Keep editing"
        onClose={() => setHeldExit(null)}
      />
    </Screen>
  );
}
