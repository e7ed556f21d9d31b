import { useState, type ReactElement } from 'react';

import { Dialog, HistoryRow, LongList, themedStyles, Screen, useHasPainted } from '@/components/ui';
import type { LockedFeature } from '@/components/unlock/lockedFeatures';
import { LockedNotice } from '@/components/unlock/LockedNotice';
import { useIsUnlocked } from '@/components/unlock/useIsUnlocked';
import { joinFacts } from '@/lib/format/text';
import { decodePath } from '@/lib/geo/polyline';

interface HistoryScreenProps<Item> {
  title: string;
  feature: LockedFeature;
  items: readonly Item[];
  describe: (item: Item) => { name: string; facts: string[]; outline: string[] };
  empty: ReactElement;
  /** For the question before deleting: "Quest" and "stops". */
  words: { item: string; parts: string };
  onOpen: (item: Item) => void;
  /** Resolves whether it was erased. */
  onDelete: (item: Item) => Promise<boolean>;
}

/** A narrow row breaks between facts, never inside one. */
const unbroken = (fact: string) => fact.replaceAll(' ', '\u00a0');

/** The list of Saved Quests, Quest History and Hike History. */
export function HistoryScreen<Item extends { id: string }>(props: HistoryScreenProps<Item>) {
  const { title, feature, items, describe, empty, words, onOpen, onDelete } = props;
  const styles = useStyles();
  const isUnlocked = useIsUnlocked();
  const hasPainted = useHasPainted();
  const [deleting, setDeleting] = useState<{ item: Item; hasFailed?: true } | null>(null);

  async function erase(item: Item) {
    setDeleting((await onDelete(item)) ? null : { item, hasFailed: true });
  }

  function renderRow({ item }: { item: Item }) {
    const { name, facts, outline } = describe(item);
    return (
      <HistoryRow
        // The key stops a recycled row from keeping another row's swipe.
        key={item.id}
        name={name}
        facts={joinFacts(...facts.map(unbroken))}
        lines={outline.map(decodePath)}
        isSwipeable={hasPainted}
        onPress={() => onOpen(item)}
        onDelete={() => setDeleting({ item })}
      />
    );
  }

  return (
    <Screen title={title} back scroll={!isUnlocked}>
      {isUnlocked ? (
        <LongList
          data={items}
          renderItem={renderRow}
          contentContainerStyle={styles.list}
          ListEmptyComponent={empty}
        />
      ) : (
        <LockedNotice feature={feature} />
      )}
      {deleting && (
        <Dialog
          visible
          title={`Delete this ${words.item}?`}
          message={
            deleting.hasFailed
              ? 'It could not be erased. Try again.'
              : `“${describe(deleting.item).name}” and its ${words.parts} will be erased.`
          }
          action={{ label: 'Delete', destructive: true, onPress: () => void erase(deleting.item) }}
          onClose={() => setDeleting(null)}
        />
      )}
    </Screen>
  );
}

const useStyles = themedStyles(({ space }) => ({
  list: { paddingHorizontal: space.lg, paddingBottom: space.xl },
}));
