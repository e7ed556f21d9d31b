import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import { useApp } from '@/components/AppContext';
import { ActionButton, Outcome, themedStyles, Type } from '@/components/ui';

import { usePurchase } from './usePurchase';

export function PurchaseControls() {
  const styles = useStyles();
  const { unlock } = useApp();
  const { running, message, buy, restore } = usePurchase();
  const { data: price } = useQuery({ queryKey: ['price'], queryFn: unlock.getPrice, gcTime: 0 });
  const terms = unlock.isTestPurchase
    ? 'Test purchase. Nothing is charged.'
    : 'One purchase. No ads and no subscription.';
  return (
    <View style={styles.controls}>
      <ActionButton
        label={price ? `Buy · ${price}` : 'Buy'}
        size="large"
        busy={running === 'buy'}
        disabled={running === 'restore'}
        onPress={buy}
      />
      {message ? (
        <Outcome message={message} style={styles.status} />
      ) : (
        <Type variant="aside" color="inkSoft" style={styles.status}>
          {terms}
        </Type>
      )}
      <ActionButton
        label="Restore purchase"
        kind="plain"
        busy={running === 'restore'}
        disabled={running === 'buy'}
        onPress={restore}
      />
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  controls: { gap: space.sm },
  status: { textAlign: 'center' },
}));
