import { useMutation } from '@tanstack/react-query';

import { useApp } from '@/components/AppContext';
import { FailureNotice, Notice, Placeholder } from '@/components/ui';

const SETBACKS = {
  notStored: 'The new route could not be saved. Free up some space and try again.',
  noAtlas: 'The built-in roads could not be loaded. Try again.',
};

/** Stands in for a Quest whose stored route is damaged, until it has a new one. */
export function LostRoute({ questId }: { questId: string }) {
  const { quests } = useApp();
  const {
    mutate,
    isPending,
    data: failure,
  } = useMutation({ mutationFn: quests.replaceRoute, throwOnError: true });
  const findRoute = () => mutate(questId);

  if (isPending) return <Placeholder label="Finding the route" />;
  if (failure && failure !== 'notStored' && failure !== 'noAtlas')
    return <FailureNotice kind={failure} onRetry={findRoute} />;
  return (
    <Notice
      kind="error"
      title="The route could not be read"
      message={failure ? SETBACKS[failure] : 'Your stops are kept. Find the route again to open them.'}
      action={{ label: 'Find the route again', onPress: findRoute }}
    />
  );
}
