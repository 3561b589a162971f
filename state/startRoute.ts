import { useAreaList } from './area';
import { useUser } from './session';

/** The first screen that the guards allow. The router ignores navigation to a guarded one. */
export function useStartRoute(): '/welcome' | '/setup' | '/' {
  const isSignedIn = useUser() !== null;
  const hasArea = useAreaList().current !== null;
  if (!isSignedIn) return '/welcome';
  return hasArea ? '/' : '/setup';
}
