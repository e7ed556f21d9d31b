import { router, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';
import { HEARTBEAT_MS } from '@/lib/hike/session';

/** Looks after an unfinished hike from any tab. */
export function useUnfinishedHike(): void {
  const { recorder } = useApp().hikes;
  const tabs = useNavigation();
  const isRecording = useStore(recorder.store, ({ recording }) => recording?.hike.status === 'recording');

  // The app opens on the Hike tab, which offers Resume and Finish, unless a link opened another screen.
  useEffect(() => {
    if (recorder.store.getState().recording && tabs.isFocused()) router.navigate('/hike');
  }, [recorder, tabs]);

  // With no signal at all the receiver delivers nothing, and a kill would lose those minutes.
  useEffect(() => {
    if (!isRecording) return;
    const heartbeat = setInterval(() => void recorder.addFixes([]), HEARTBEAT_MS);
    return () => clearInterval(heartbeat);
  }, [recorder, isRecording]);
}
