import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** A downloaded file belongs to the user; the page keeps no copy. */
export const removeCardImage = (_imagePath: string): void => undefined;

export async function shareCardImage(card: View, imagePath: string): Promise<void> {
  const link = document.createElement('a');
  link.href = await captureRef(card, { format: 'png', result: 'data-uri' });
  link.download = imagePath;
  link.click();
}
