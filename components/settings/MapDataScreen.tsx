import Constants from 'expo-constants';
import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { useApp } from '@/components/AppContext';
import {
  ActionButton,
  Dialog,
  goBack,
  Screen,
  TextField,
  themedStyles,
  Type,
  useServers,
} from '@/components/ui';
import { checkServers, hasAnyServer } from '@/lib/places/servers';
import type { Servers } from '@/lib/places/types';

import { PublicServersDialog } from './PublicServersDialog';
import { SourceCard } from './SourceCard';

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

const BLANK = { osrmUrl: '', overpassUrl: '', nominatimUrl: '', contact: '' };

export function MapDataScreen() {
  const { settings, explore } = useApp();
  const { builtInServers } = settings;
  const styles = useStyles();
  const navigation = useNavigation();
  const servers = useServers();
  const saved = { ...BLANK, ...servers };
  const [draft, setDraft] = useState(saved);
  const [showsErrors, setShowsErrors] = useState(false);
  const [isOfferingPublic, setIsOfferingPublic] = useState(false);
  const [isDone, setIsDone] = useState(false);
  const [heldExit, setHeldExit] = useState<NavigationAction | null>(null);
  const checked = checkServers(draft);
  const isEdited = FIELDS.some(({ name }) => draft[name] !== saved[name]);

  // Also holds back the edge swipe and Android's back button.
  usePreventRemove(isEdited && !isDone, ({ data }) => setHeldExit(data.action));
  useEffect(() => {
    if (isDone) goBack();
  }, [isDone]);

  function apply(next: Servers | null) {
    // A stored null means the built-in servers, so turning those off is stored as servers with no address.
    void settings.update({ servers: next ?? (builtInServers && { contact: builtInServers.contact }) });
    // What the former servers gave must not stay on screen under the new ones' credit.
    explore.reset();
    setIsDone(true);
  }

  function discard() {
    setHeldExit(null);
    if (heldExit) navigation.dispatch(heldExit);
  }

  const save = () => (checked.servers === undefined ? setShowsErrors(true) : apply(checked.servers));
  const isOnServers = hasAnyServer(servers);
  // The public servers' policies do not cover an app in a store.
  const offersPublic = !isOnServers && Constants.expoConfig?.extra?.isStoreBuild === false;
  const faultyField = showsErrors && FIELDS.find(({ name }) => checked.errors[name]);

  const footer = isEdited && (
    <>
      {faultyField && (
        <Type variant="caption" color="alarmInk">
          Not saved. Check “{faultyField.label}”.
        </Type>
      )}
      <ActionButton label="Save" onPress={save} />
    </>
  );

  return (
    <Screen title="Map data" back footer={footer}>
      <SourceCard
        icon="map-outline"
        title="Built-in atlas"
        status="Always on"
        gives="US highways, towns and a guide to the best outdoor stops. It needs no signal and sends nothing."
      />
      <SourceCard
        icon="cloud-outline"
        title="OpenStreetMap servers"
        status={isOnServers ? 'On' : 'Off'}
        gives="They add streets, addresses, parking, small trails and parks, and drives outside the US."
      />
      {offersPublic && (
        <ActionButton
          label="Try the public servers"
          kind="outlined"
          onPress={() => setIsOfferingPublic(true)}
        />
      )}
      {isOnServers && (
        <ActionButton label="Use the atlas alone" kind="outlined" onPress={() => apply(null)} />
      )}
      {builtInServers && servers !== builtInServers && (
        <ActionButton
          label="Use the built-in servers"
          kind="outlined"
          onPress={() => apply(builtInServers)}
        />
      )}
      <View style={styles.heading}>
        <Type variant="groupHead" role="heading">
          Server addresses
        </Type>
        <Type variant="aside" color="inkSoft">
          Set any of the three. The atlas stands in for those left empty.
        </Type>
      </View>
      {FIELDS.map(({ name, ...field }) => (
        <TextField
          key={name}
          {...field}
          placeholder={name === 'contact' ? 'Email address or website' : 'https://'}
          value={draft[name]}
          error={showsErrors ? checked.errors[name] : null}
          autoCapitalize="none"
          autoCorrect={false}
          onChangeText={(text) => setDraft((current) => ({ ...current, [name]: text }))}
        />
      ))}
      <Type variant="aside" color="inkSoft">
        Where Google’s map is shown, Google receives the area on screen.
      </Type>
      <PublicServersDialog
        visible={isOfferingPublic && !isDone}
        onAccept={apply}
        onClose={() => setIsOfferingPublic(false)}
      />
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

const useStyles = themedStyles(({ space }) => ({ heading: { gap: space.xxs, marginTop: space.md } }));
