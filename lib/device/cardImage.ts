import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

// Cards live in the cache, which no backup copies, and are drawn again for each share.
const cardFile = (imagePath: string) => new File(Paths.cache, imagePath);

export function removeCardImage(imagePath: string): void {
  const file = cardFile(imagePath);
  if (file.exists) file.delete();
}

export async function shareCardImage(card: View, imagePath: string): Promise<void> {
  const capture = new File(await captureRef(card, { format: 'png', result: 'tmpfile' }));
  await capture.move(cardFile(imagePath), { overwrite: true });
  await shareAsync(cardFile(imagePath).uri, {
    mimeType: 'image/png',
    UTI: 'public.png',
    dialogTitle: 'Share Hike Card',
  });
}
