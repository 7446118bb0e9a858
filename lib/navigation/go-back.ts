import { router } from 'expo-router';

/** Returns to the previous screen, or to the home tab when a link opened the current one. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
