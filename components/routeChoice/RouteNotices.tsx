import { router } from 'expo-router';
import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';
import { pickPlace } from '@/components/planner/pickPlace';
import { FailureNotice, Notice, PauseNotice, useServers, useUnits } from '@/components/ui';
import { countOf } from '@/lib/format/text';
import type { RouteFailure } from '@/lib/planner/findRoutes';
import { goesNowhere } from '@/lib/planner/plannerState';
import { isWithinUs, toTrip, whatIsMissing } from '@/lib/planner/trip';
import { describeAvoided, describeEndGaps, describeViaGaps } from '@/lib/planner/routeWarnings';

import { RouteNote } from './RouteNote';
import { describeRefusal } from './routeWording';

/** What must be seen before a start is spent. It stands above the cards. */
export function RouteNotices() {
  const units = useUnits();
  const state = useStore(useApp().planner.store);
  const { routes, chosenRoute, isRouting, failure, refused, stops } = state;
  const missing = whatIsMissing(state);
  const route = routes[chosenRoute];
  if (missing) return <Notice compact kind="caution" title={missing} />;
  if (isRouting) return <PauseNotice server="osrm" />;
  if (!route) return failure && <RoutingFailure failure={failure} />;
  if (goesNowhere(route)) {
    const message = 'Both places are nearest to the same point of a road. Choose one farther away.';
    return <Notice compact kind="caution" title="There is nothing to drive" message={message} />;
  }
  const whatStillWorks =
    failure === 'noAtlas'
      ? 'These routes were not checked for scenic or seasonal roads.'
      : 'These routes are from the built-in atlas.';
  return (
    <>
      {refused && (
        <RoutingFailure failure={refused.failure} outcome={describeRefusal(refused.request, state)} />
      )}
      {failure && !refused && <RoutingFailure failure={failure} outcome={whatStillWorks} />}
      {describeViaGaps(route, toTrip(state)?.vias ?? [], units).map((gap, index) => (
        <RouteNote key={index}>{gap}</RouteNote>
      ))}
      {describeEndGaps(route, units).map((gap) => (
        <RouteNote key={gap} icon={route.source === 'atlas' ? 'ellipsis-horizontal' : undefined}>
          {gap}
        </RouteNote>
      ))}
      {describeAvoided(route).map((closure) => (
        <RouteNote key={closure} icon="snow-outline">
          {closure}
        </RouteNote>
      ))}
      {stops.length > 0 && (
        <RouteNote icon="flag-outline">{`The Quest starts with ${countOf(stops.length, 'stop')}`}</RouteNote>
      )}
    </>
  );
}

/** With an `outcome`, it stands above routes that can still be used. */
function RoutingFailure({ failure, outcome }: { failure: RouteFailure; outcome?: string }) {
  const { planner } = useApp();
  const hasRouter = Boolean(useServers()?.osrmUrl);
  const isDomestic = useStore(planner.store, isWithinUs);
  const compact = outcome !== undefined;
  if (failure === 'noAtlas') {
    const action = { label: 'Retry', onPress: () => void planner.retry() };
    return (
      <Notice
        kind="error"
        title="The built-in roads did not load"
        message={outcome}
        action={action}
        compact={compact}
      />
    );
  }
  if (failure !== 'noRoute' || compact)
    return (
      <FailureNotice
        server="osrm"
        kind={failure}
        message={outcome}
        compact={compact}
        onRetry={planner.retry}
      />
    );
  const isCovered = hasRouter || isDomestic;
  const advice = 'For an island, plan one drive to the ferry or airport and another on the far side.';
  return (
    <Notice
      title="No driving route"
      message={
        isCovered
          ? `No road joins these places. ${advice}`
          : `The built-in roads cover the US and Canada. ${advice}`
      }
      action={{ label: 'Change destination', onPress: () => pickPlace('destination') }}
      secondaryAction={
        isCovered ? undefined : { label: 'Set up routes abroad', onPress: () => router.navigate('/map-data') }
      }
    />
  );
}
