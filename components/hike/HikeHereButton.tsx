import { router } from 'expo-router';
import type { ComponentProps } from 'react';
import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';
import { ActionButton } from '@/components/ui';
import { openUpgrade } from '@/components/unlock/lockedFeatures';
import { useIsUnlocked } from '@/components/unlock/useIsUnlocked';
import { planHike } from '@/lib/hike/hike';

interface HikeHereButtonProps extends Pick<ComponentProps<typeof ActionButton>, 'kind' | 'size' | 'style'> {
  questId: string;
  /** The stop's name. */
  name: string;
  /** Called first, so that a dialog around the button can close. */
  onLeave?: () => void;
}

/** Opens the recorder, with the coming hike named after a stop. A hike that is under way stays as it is. */
export function HikeHereButton({ questId, name, onLeave, kind = 'outlined', ...look }: HikeHereButtonProps) {
  const { recorder } = useApp().hikes;
  const isHiking = useStore(recorder.store, ({ recording }) => recording !== null);
  const isLocked = !useIsUnlocked() && !isHiking;

  function openRecorder() {
    if (!isHiking) recorder.plan(planHike(questId, name));
    router.dismissTo('/hike');
  }

  function open() {
    onLeave?.();
    if (isLocked) openUpgrade('hikes', openRecorder);
    else openRecorder();
  }

  return (
    <ActionButton
      {...look}
      kind={kind}
      label={isHiking ? 'Open your hike' : 'Hike here'}
      icon={isLocked ? 'lock-closed-outline' : 'footsteps-outline'}
      onPress={open}
    />
  );
}
