import { ActivityIndicator } from 'react-native';

import { CategoryTile, IconTile, ListLine, useTokens, type IconName } from '@/components/ui';
import type { Category, SearchResult } from '@/lib/places/types';
import { describeResult } from '@/lib/search/results';

const TILE_SIZE = 36;
const ICONS: Partial<Record<SearchResult['source'], IconName>> = {
  towns: 'business-outline',
  user: 'locate-outline',
};

export const iconOf = ({ source }: SearchResult) => ICONS[source] ?? 'location-outline';

interface SearchRowProps {
  icon: IconName;
  /** Shown in place of the icon. */
  category?: Category | null;
  name: string;
  detail?: string;
  distance?: string;
  isAccented?: boolean;
  busy?: boolean;
  onPress: () => void;
}

export function SearchRow({
  icon,
  category,
  name,
  distance,
  isAccented,
  busy = false,
  ...line
}: SearchRowProps) {
  const { colors } = useTokens();
  const tile = category ? (
    <CategoryTile category={category} size={TILE_SIZE} />
  ) : (
    <IconTile icon={icon} size={TILE_SIZE} tone={isAccented ? 'clay' : 'plain'} />
  );
  return (
    <ListLine tile={tile} title={name} value={distance} aria-busy={busy} disabled={busy} {...line}>
      {busy && <ActivityIndicator color={colors.clayInk} aria-hidden />}
    </ListLine>
  );
}

interface ResultRowProps extends Pick<SearchRowProps, 'distance' | 'onPress'> {
  result: SearchResult;
  isRecent?: boolean;
}

export function SearchResultRow({ result, isRecent, ...row }: ResultRowProps) {
  return (
    <SearchRow
      {...row}
      icon={isRecent ? 'time-outline' : iconOf(result)}
      category={isRecent ? null : result.category}
      name={result.name}
      detail={describeResult(result)}
    />
  );
}
