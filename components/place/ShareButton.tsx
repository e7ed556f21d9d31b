import { useState } from 'react';
import { MapButton } from '@/components/map/MapButton';
import { Dialog } from '@/components/ui';
import { shareText } from '@/lib/device/shareText';
import { shareLink } from '@/lib/directions/links';
import type { LatLon } from '@/lib/geo/point';

const OUTCOMES = {
  copied: { title: 'Link copied', message: 'Paste it into a message to share this place.' },
  failed: { title: 'This place was not shared', message: 'Its coordinates are listed with its details.' },
};

export function ShareButton({ place }: { place: LatLon & { name: string } }) {
  const [outcome, setOutcome] = useState<keyof typeof OUTCOMES | null>(null);

  async function share() {
    const result = await shareText(`${place.name}\n${shareLink(place)}`);
    if (result !== 'shown') setOutcome(result);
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
