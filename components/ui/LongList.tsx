import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';

import { useAfterPaint } from './AfterPaint';
import { HeldWhileCovered } from './held';

// Rows arrive above those already listed, and the first must stay in view.
const STAY_AT_OFFSET = { disabled: true };
/** About two rows. Every row drawn ahead is drawn again when a filter changes. */
const DRAWN_AHEAD = 120;

/** The first rows are drawn in passes of this many, and each pass is laid out. */
const FIRST_PASS = { initialDrawBatchSize: 8 };

const idOf = ({ id }: { id: string }) => id;

interface LongListProps<Item> extends FlashListProps<Item> {
  data: readonly Item[];
  /** As many as a phone shows. Once there are rows, the first frame draws only these. */
  firstRows?: number;
  /** A new value stands for other rows altogether, which start with `firstRows` again. */
  edition?: string;
  ref?: Ref<FlashListRef<Item>>;
}

/** FlashList changes its own state as it renders, so its data must not come from a transition. */
export function LongList<Item extends { id: string }>(props: LongListProps<Item>) {
  const { data, firstRows, edition = '', ...list } = props;
  const filledWith = data.length > 0 ? edition : null;
  const isWhole = useAfterPaint(filledWith, null) === filledWith || firstRows === undefined;
  return (
    <HeldWhileCovered>
      <FlashList
        data={isWhole ? data : data.slice(0, firstRows)}
        keyExtractor={idOf}
        overrideProps={FIRST_PASS}
        drawDistance={DRAWN_AHEAD}
        maintainVisibleContentPosition={STAY_AT_OFFSET}
        {...list}
      />
    </HeldWhileCovered>
  );
}
