import { FailureNotice, Notice, Placeholder, useUnits } from '@/components/ui';
import { NO_FILTER, widerRange } from '@/lib/discovery/filter';
import type { SearchProgress, Stretch } from '@/lib/discovery/types';
import { formatStretches } from '@/lib/format/route';
import { formatRange } from '@/lib/format/units';
import { CATEGORIES } from '@/lib/places/types';
import type { Quest } from '@/lib/quest/types';
import { whyEmpty } from './listing';
import type { ListingControls } from './useListing';

/** More are counted, since the notice stays in view above the rows. */
const MOST_NAMED_GAPS = 3;

interface GapNoticeProps {
  gaps: readonly Stretch[];
  progress: SearchProgress;
  onRetry: () => void;
}

export function GapNotice({ gaps, progress: { failure, hasTimedOut }, onRetry }: GapNoticeProps) {
  const units = useUnits();
  const where = gaps.length > MOST_NAMED_GAPS ? `${gaps.length} stretches` : formatStretches(gaps, units);
  const missing = `${where} not searched online`;
  if (!failure)
    return (
      <Notice compact icon="pause-outline" title={missing} action={{ label: 'Resume', onPress: onRetry }} />
    );
  const cause = hasTimedOut ? 'did not answer in 15 s' : failure === 'busy' && 'is busy';
  const message = cause ? `${missing}. The map service ${cause}.` : missing;
  return <FailureNotice compact kind={failure} server="overpass" message={message} onRetry={onRetry} />;
}

interface EmptyNoticeProps {
  quest: Quest;
  listing: ListingControls;
  gaps: readonly Stretch[];
}

export function EmptyNotice({ quest, listing, gaps }: EmptyNoticeProps) {
  const units = useUnits();
  const { progress, filter } = listing;
  switch (whyEmpty(listing.counts.inScope, gaps, progress.isRunning)) {
    case 'searching':
      return <Placeholder label="Finding places" />;
    case 'notSearched':
      return <GapNotice gaps={gaps} progress={progress} onRetry={listing.retry} />;
    case 'filteredOut':
      return (
        <Notice
          compact
          icon="funnel-outline"
          title={filter.name.trim() ? 'No place of that name' : 'Your filters hide everything'}
          message="There are other places on this drive."
          action={{ label: 'Show all', onPress: () => listing.setFilter(NO_FILTER) }}
        />
      );
    case 'nothingFound': {
      const title = `Nothing found within ${formatRange(quest.rangeMiles, units)}`;
      if (quest.status === 'completed') return <Notice compact title={title} />;
      const wider = widerRange(quest.rangeMiles);
      const hasAllCategories = quest.categories.length === CATEGORIES.length;
      return (
        <Notice
          compact
          title={title}
          message={
            wider || !hasAllCategories ? 'Try a wider range or more categories.' : 'Try another route.'
          }
          action={
            wider && {
              label: `Widen to ${formatRange(wider, units)}`,
              onPress: () => listing.setScope({ rangeMiles: wider }),
            }
          }
          secondaryAction={
            hasAllCategories
              ? undefined
              : { label: 'Use all categories', onPress: () => listing.setScope({ categories: CATEGORIES }) }
          }
        />
      );
    }
  }
}
