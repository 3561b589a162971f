import { useRouter } from 'expo-router';

/** Returns to My Business, also from a form that a link opened directly. */
export function useReturnToBusiness(): () => void {
  const router = useRouter();
  return () => router.dismissTo('/business');
}
