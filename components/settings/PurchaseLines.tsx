import { Outcome, SettingLine } from '@/components/ui';
import { openUpgrade } from '@/components/unlock/lockedFeatures';
import { useFreeStartsLeft } from '@/components/unlock/useFreeStartsLeft';
import { useIsUnlocked } from '@/components/unlock/useIsUnlocked';
import { usePurchase } from '@/components/unlock/usePurchase';
import { describeFreeStarts } from '@/lib/unlock/freeStarts';

export function PurchaseLines() {
  const isUnlocked = useIsUnlocked();
  const left = useFreeStartsLeft();
  const { running, message, restore } = usePurchase();
  return (
    <>
      {isUnlocked ? (
        <SettingLine
          icon="checkmark-circle"
          tone="clay"
          title="Full version"
          detail="Unlimited Quests, Explore and hikes"
        />
      ) : (
        <SettingLine
          icon="lock-open-outline"
          tone="clay"
          title="Upgrade"
          detail={describeFreeStarts(left)}
          onPress={() => openUpgrade()}
        />
      )}
      <SettingLine
        icon="refresh-outline"
        title="Restore purchase"
        detail={running ? 'Asking the store…' : undefined}
        onPress={restore}
      />
      {message && <Outcome message={message} />}
    </>
  );
}
