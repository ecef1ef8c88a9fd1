import { router, type Href } from 'expo-router';

/** A screen opened by a deep link has nothing behind it, and goes to `parent` instead. */
export function goBack(parent: Href = '/') {
  if (router.canGoBack()) router.back();
  else router.replace(parent);
}
