import { range, sum } from 'd3-array';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';

import { useTokens } from '@/components/ui';
import type { PlannerState } from '@/lib/planner/plannerState';

/** The bar's clearance leaves this much air, which a card that is only being revealed does not need. */
const CLEARANCE_TO_SPARE = 24;

type Part = 'notices' | number;

/**
 * Scrolls the list no further than shows the chosen card whole, and to the top for new notices. It adds up
 * heights, since a browser does not report a card that only moved.
 */
export function useChosenInView({ routes, chosenRoute, refused }: PlannerState, hiddenBelow: number) {
  const gap = useTokens().space.sm;
  const scroller = useRef<ScrollView>(null);
  const offset = useRef(0);
  const [heights, setHeights] = useState<Partial<Record<Part, number>>>({});
  /** Not state, since it changes at every frame while the tray moves. */
  const listHeight = useRef(0);
  const { notices = 0 } = heights;
  const card = heights[chosenRoute] ?? 0;

  // A browser lays the page out in order to scroll it, even to where it is.
  const scrollTo = useEffectEvent((y: number) => y !== offset.current && scroller.current?.scrollTo({ y }));
  const showChosen = useEffectEvent(() => {
    const top = notices + gap + sum(range(chosenRoute), (index) => (heights[index] ?? 0) + gap);
    const y = Math.min(
      top,
      Math.max(offset.current, top + card + hiddenBelow - CLEARANCE_TO_SPARE - listHeight.current),
    );
    scrollTo(chosenRoute === 0 ? 0 : y);
  });
  useEffect(() => showChosen(), [chosenRoute, card]);
  useEffect(() => {
    if (notices > 0) scrollTo(0);
    else showChosen();
  }, [routes, refused, notices]);

  return {
    scroller,
    onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
      offset.current = nativeEvent.contentOffset.y;
    },
    onLayout({ nativeEvent }: LayoutChangeEvent) {
      listHeight.current = nativeEvent.layout.height;
    },
    measure: (part: Part) => (event: LayoutChangeEvent) => {
      const { height } = event.nativeEvent.layout;
      setHeights((known) => (known[part] === height ? known : { ...known, [part]: height }));
    },
  };
}
