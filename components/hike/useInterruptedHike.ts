import { router } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';

/** Opens the Hike tab, which offers Resume and Finish, when the app was closed during a recording. */
export function useInterruptedHike(): void {
  const wasInterrupted = useStore(
    useApp().hikes.recorder.store,
    ({ recording }) => recording?.wasInterrupted,
  );
  useEffect(() => {
    if (wasInterrupted) router.navigate('/hike');
  }, [wasInterrupted]);
}
