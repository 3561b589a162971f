import { deletionPendingValue, userValue } from './account';
import { ApiClient } from './api/client';
import { hasStatus } from './http';
import type { Services } from './services';

/** How a session ended. */
export type SessionEnd = 'signedOut' | 'expired' | 'deleted';

type SessionServices = Pick<
  Services,
  'endpoints' | 'http' | 'storage' | 'identity' | 'tokenStore' | 'notifier'
>;

export interface SessionListener {
  /** Receives a client for the new token, or null when no session is left. */
  onChange(api: ApiClient | null): void;
  onEnd(reason: SessionEnd): void;
}

/** Starts and ends sessions, and decides which device data each transition removes. */
export class SessionManager {
  private api: ApiClient | null = null;

  constructor(
    private readonly services: SessionServices,
    private readonly listener: SessionListener,
  ) {}

  /** Resumes the stored session. iOS keeps the token after an uninstall, but not the user. */
  async restoreSession(): Promise<void> {
    const { storage, tokenStore } = this.services;
    const token = await tokenStore.read().catch((error: unknown) => {
      console.warn('Session token is unreadable; signing in again replaces it', error);
      return null;
    });
    this.setToken(storage.read(userValue) === null ? null : token);
  }

  /** Does nothing when the user cancels Google's prompt. */
  async signIn(): Promise<void> {
    const { identity, storage, tokenStore } = this.services;
    const idToken = await identity.requestIdToken();
    if (idToken === null) return;
    const { token, user } = await this.createClient(null).call('create_session', {
      body: { idToken },
    });
    if (storage.read(userValue)?.id !== user.id) await storage.removeByPrefix('account/');
    await Promise.all([storage.write(userValue, user), tokenStore.write(token)]);
    this.setToken(token);
  }

  /** Works offline too; the unrevoked token is then erased here and expires on the server. */
  async signOut(): Promise<void> {
    this.api
      ?.call('delete_session', {})
      .catch((error: unknown) => console.warn('Session was not revoked on the server', error));
    await this.endSession('signedOut');
  }

  /** Rejects when the server did not confirm; a later 401 then completes the deletion. */
  async deleteAccount(): Promise<void> {
    const { api } = this;
    if (api === null) return;
    await this.services.storage.write(deletionPendingValue, true);
    try {
      await api.call('delete_me', {});
    } catch (error) {
      if (!hasStatus(error, 401)) throw error;
    }
    if (this.api === api) await this.endSession('deleted');
  }

  private createClient(token: string | null, onUnauthorized?: () => void): ApiClient {
    const { http, endpoints } = this.services;
    return new ApiClient({ http, baseUrl: endpoints.apiUrl, token, onUnauthorized });
  }

  private setToken(token: string | null): void {
    const api: ApiClient | null =
      token === null ? null : this.createClient(token, () => this.handleUnauthorized(api));
    this.api = api;
    this.listener.onChange(api);
  }

  /** A late 401 for an earlier session's `api` must not end the current one. */
  private handleUnauthorized(api: ApiClient | null): void {
    if (api !== this.api) return;
    const isDeleted = this.services.storage.read(deletionPendingValue);
    this.endSession(isDeleted ? 'deleted' : 'expired').catch((error: unknown) =>
      console.warn('Device data was not fully cleared after a 401', error),
    );
  }

  private async endSession(reason: SessionEnd): Promise<void> {
    const { identity, notifier, storage, tokenStore } = this.services;
    this.setToken(null);
    this.listener.onEnd(reason);
    notifier.reset().catch((error: unknown) => console.warn('Notifications were not reset', error));
    if (reason === 'expired') return tokenStore.clear();
    await Promise.all([
      storage.removeByPrefix(reason === 'deleted' ? '' : 'account/'),
      tokenStore.clear(),
      identity.signOut(),
    ]);
  }
}
