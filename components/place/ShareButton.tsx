import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { Share } from 'react-native';
import { MapButton } from '@/components/map/MapButton';
import { Dialog } from '@/components/ui';
import { shareLink } from '@/lib/directions/links';
import type { LatLon } from '@/lib/geo/point';

const OUTCOMES = {
  copied: { title: 'Link copied', message: 'Paste it into a message to share this place.' },
  failed: { title: 'This place was not shared', message: 'Its coordinates are listed with its details.' },
};

export function ShareButton({ place }: { place: LatLon & { name: string } }) {
  const [outcome, setOutcome] = useState<keyof typeof OUTCOMES | null>(null);

  async function share() {
    const message = `${place.name}\n${shareLink(place)}`;
    try {
      await Share.share({ message });
    } catch (error) {
      // A browser rejects both when the user closes its share sheet and when it has none.
      if (error instanceof Error && error.name === 'AbortError') return;
      setOutcome((await setStringAsync(message)) ? 'copied' : 'failed');
    }
  }

  return (
    <>
      <MapButton icon="share-outline" label="Share" onPress={() => void share()} />
      {outcome && (
        <Dialog visible {...OUTCOMES[outcome]} cancelLabel="Close" onClose={() => setOutcome(null)} />
      )}
    </>
  );
}
