import { useRouter } from 'expo-router';

/** Returns a function that leaves the screen. Without navigation history it opens the first tab. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
