import { FailureNotice, Notice, Placeholder, useUnits } from '@/components/ui';
import { NO_FILTER } from '@/lib/discovery/filter';
import { RANGES, type SearchProgress, type Stretch } from '@/lib/discovery/types';
import { formatStretches } from '@/lib/format/route';
import { formatRange } from '@/lib/format/units';
import { CATEGORIES } from '@/lib/places/types';
import type { Quest } from '@/lib/quest/types';
import { whyEmpty } from './listing';
import type { ListingControls } from './useListing';

interface GapNoticeProps {
  gaps: readonly Stretch[];
  failure: SearchProgress['failure'];
  onRetry: () => void;
}

export function GapNotice({ gaps, failure, onRetry }: GapNoticeProps) {
  const missing = `${formatStretches(gaps, useUnits())} not searched`;
  if (!failure)
    return (
      <Notice compact icon="pause-outline" title={missing} action={{ label: 'Resume', onPress: onRetry }} />
    );
  const message = failure === 'busy' ? `${missing}. The map service is busy.` : missing;
  return <FailureNotice compact kind={failure} message={message} onRetry={onRetry} />;
}

interface EmptyNoticeProps {
  quest: Quest;
  listing: ListingControls;
  gaps: readonly Stretch[];
  progress: SearchProgress;
}

export function EmptyNotice({ quest, listing, gaps, progress }: EmptyNoticeProps) {
  const units = useUnits();
  switch (whyEmpty(listing.counts.inScope, gaps, progress.isRunning)) {
    case 'searching':
      return <Placeholder label="Finding places" />;
    case 'notSearched':
      return <GapNotice gaps={gaps} failure={progress.failure} onRetry={listing.retry} />;
    case 'filteredOut':
      return (
        <Notice
          compact
          icon="funnel-outline"
          title="Your filters hide everything"
          message="There are places elsewhere on this drive."
          action={{ label: 'Show all', onPress: () => listing.setFilter(NO_FILTER) }}
        />
      );
    case 'nothingFound': {
      const wider = RANGES.find((range) => range > quest.rangeMiles);
      const hasAllCategories = quest.categories.length === CATEGORIES.length;
      return (
        <Notice
          compact
          title={`Nothing found within ${formatRange(quest.rangeMiles, units)}`}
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
