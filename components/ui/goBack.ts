import { router } from 'expo-router';

/** A screen opened by a link has nothing behind it, so it returns to the planner. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
