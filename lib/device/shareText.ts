import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

/** Opens the share sheet, or copies the text where there is none. Closing the sheet counts as `shown`. */
export async function shareText(message: string): Promise<'shown' | 'copied' | 'failed'> {
  try {
    await Share.share({ message });
    return 'shown';
  } catch (error) {
    // A browser rejects both when the user closes its share sheet and when it has none.
    if (error instanceof Error && error.name === 'AbortError') return 'shown';
    return (await setStringAsync(message)) ? 'copied' : 'failed';
  }
}
