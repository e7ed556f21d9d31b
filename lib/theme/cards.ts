/** A Hike Card is an image, so it looks the same in light and dark. */
export const CARD_COLORS = {
  forest: { ground: '#17352A', ink: '#F7F8F6', inkSoft: '#B9D3C3', route: '#F0B38A' },
  sand: { ground: '#F1E3CB', ink: '#2B2015', inkSoft: '#64513A', route: '#AD5A33' },
  slate: { ground: '#28323C', ink: '#F7F8F6', inkSoft: '#BFCAD5', route: '#8FD0F0' },
} as const;
