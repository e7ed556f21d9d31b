import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { Share } from 'react-native';
import { ActionButton } from '@/components/ui';
import { shareLink } from '@/lib/directions/links';
import type { LatLon } from '@/lib/geo/point';

export function ShareButton({ place }: { place: LatLon & { name: string } }) {
  const [isCopied, setIsCopied] = useState(false);
  const message = `${place.name}\n${shareLink(place)}`;
  // Most desktop browsers have no share sheet.
  const share = () => Share.share({ message }).catch(() => setStringAsync(message).then(setIsCopied));
  return (
    <ActionButton
      kind="plain"
      size="small"
      icon={isCopied ? 'checkmark' : 'share-outline'}
      label={isCopied ? 'Copied' : 'Share'}
      onPress={() => void share()}
    />
  );
}
