import axios from 'axios';

import type { IdentityProvider } from '../core/services';
import type { TestLogin } from './testLogins';

type LoginCallback = (login: TestLogin | null) => void;

/** Stands in for Google sign-in: the user picks a test login and the stand-in issuer signs it. */
export class TestIdentity implements IdentityProvider {
  private openPicker: ((onSelect: LoginCallback) => void) | null = null;

  constructor(private readonly standInUrl: string) {}

  /** Called by the picker component when it mounts. */
  attachPicker(openPicker: (onSelect: LoginCallback) => void): void {
    this.openPicker = openPicker;
  }

  async requestIdToken(): Promise<string | null> {
    const login = await new Promise<TestLogin | null>((resolve) => this.openPicker?.(resolve));
    if (login === null) return null;
    const url = `${this.standInUrl}/google/id-tokens`;
    const { data } = await axios.post<{ idToken: string }>(url, login);
    return data.idToken;
  }

  /** The stand-in issuer keeps no session. */
  async signOut(): Promise<void> {}
}
