import { router } from 'expo-router';

/** A screen that replaced the first one has nothing behind it, so it goes to the Library. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
