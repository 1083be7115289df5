import type { Tokens, TokenStorage } from '../tokenStorage';
import { createApiError, toApiError } from './apiError';
import { createHttpClient } from './httpClient';
import { type AuthorizationGrant, exchangeCode, refreshTokens, revokeSession } from './oauth';

export interface ApiRequest {
  url: string;
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  params?: object;
  data?: object;
  signal?: AbortSignal;
}

export interface ApiClient {
  /** Resolves to the response body, or rejects with an `ApiError`. */
  sendRequest<Body>(request: ApiRequest): Promise<Body>;
  /**
   * Gives another transport the same session handling as `sendRequest`. When `send` throws an
   * `unauthorized` error, as `parseResponse` does for a 401, it runs once more with a new token.
   */
  sendWithAccessToken<Result>(send: (accessToken: string) => Promise<Result>): Promise<Result>;
  /** Resolves to the ID of the user who signed in. */
  startSession(grant: AuthorizationGrant): Promise<string>;
  /** Resumes the stored session if it belongs to `userId`, and otherwise discards it. */
  restoreSession(userId: string | null): Promise<boolean>;
  /** Discards the tokens at once and revokes them in the background. */
  endSession(): Promise<void>;
  /** Sends the revocation of an ended session, if one is outstanding. Never rejects. */
  revokeEndedSession(): Promise<void>;
}

interface ApiClientOptions {
  apiUrl: string;
  tokenStorage: TokenStorage;
  onSessionExpired: () => void;
}

interface Session {
  tokens: Tokens;
  pendingRefresh?: Promise<void>;
}

export function createApiClient({ apiUrl, tokenStorage, onSessionExpired }: ApiClientOptions): ApiClient {
  const httpClient = createHttpClient(apiUrl);
  let currentSession: Session | null = null;

  // Checked after every await, so that a late result never reaches the next account.
  function assertCurrentSession(session: Session | null): asserts session is Session {
    if (session === null || session !== currentSession) {
      throw createApiError({ kind: 'unauthorized', message: "The request's session has ended" });
    }
  }

  async function refreshSession(session: Session): Promise<void> {
    try {
      session.tokens = await refreshTokens(httpClient, session.tokens.refreshToken);
    } catch (error) {
      const { kind } = toApiError(error);
      if (kind === 'network' || kind === 'server') throw error;
      assertCurrentSession(session);
      currentSession = null;
      onSessionExpired();
      await tokenStorage.clearTokens();
    }
    assertCurrentSession(session);
    await tokenStorage.saveTokens(session.tokens);
  }

  async function sendWithAccessToken<Result>(
    send: (accessToken: string) => Promise<Result>,
  ): Promise<Result> {
    const session = currentSession;
    assertCurrentSession(session);
    const sendAttempt = (): Promise<Result> =>
      send(session.tokens.accessToken).finally(() => assertCurrentSession(session));

    const attemptedTokens = session.tokens;
    try {
      return await sendAttempt();
    } catch (error) {
      if (toApiError(error).status !== 401) throw error;
    }

    // Another request may have refreshed the tokens while this one was in flight.
    if (session.tokens === attemptedTokens) {
      session.pendingRefresh ??= refreshSession(session).finally(() => delete session.pendingRefresh);
    }
    await session.pendingRefresh;
    assertCurrentSession(session);
    return sendAttempt();
  }

  async function revokeEndedSession(): Promise<void> {
    try {
      const refreshToken = await tokenStorage.loadUnrevokedToken();
      if (refreshToken === null) return;
      await revokeSession(httpClient, refreshToken);
      await tokenStorage.clearUnrevokedToken();
    } catch {
      // The token stays stored for the next attempt.
    }
  }

  return {
    sendWithAccessToken,
    revokeEndedSession,

    sendRequest: (request) =>
      sendWithAccessToken((accessToken) =>
        httpClient.sendRequest({ ...request, headers: { Authorization: `Bearer ${accessToken}` } }),
      ),

    async startSession(grant) {
      const tokens = await exchangeCode(httpClient, grant);
      await tokenStorage.saveTokens(tokens);
      currentSession = { tokens };
      return tokens.userId;
    },

    async restoreSession(userId) {
      const tokens = await tokenStorage.loadTokens();
      if (tokens === null) return false;
      if (tokens.userId !== userId) {
        // The iOS keychain outlives a reinstall, whereas the stored userId does not.
        await tokenStorage.clearTokens();
        return false;
      }
      currentSession = { tokens };
      return true;
    },

    async endSession() {
      const endedSession = currentSession;
      currentSession = null;
      if (endedSession) await tokenStorage.saveUnrevokedToken(endedSession.tokens.refreshToken);
      await tokenStorage.clearTokens();
      void revokeEndedSession();
    },
  };
}
