import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

const TAG = 'hike';

export function useScreenAwake(isWanted: boolean): void {
  useEffect(() => {
    if (!isWanted) return;
    // A refusal only lets the screen dim; the recording goes on.
    const activation = Promise.allSettled([activateKeepAwakeAsync(TAG)]);
    return () => void activation.then(() => Promise.allSettled([deactivateKeepAwake(TAG)]));
  }, [isWanted]);
}
