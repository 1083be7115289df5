import type { TokenResponse } from '../../../src/services/api/types';
import type { Tokens } from '../../../src/services/tokenStorage';
import { type Handlers, RawResponse } from './types';

function toTokenResponse({ userId, accessToken, refreshToken }: Tokens): TokenResponse {
  return {
    user_id: userId,
    access_token: accessToken,
    refresh_token: refreshToken,
    token_type: 'Bearer',
    expires_in: 900,
  };
}

export class FakeAuthServer {
  private readonly userIdsByAccessToken = new Map<string, string>();
  private readonly userIdsByRefreshToken = new Map<string, string>();
  private tokenCount = 0;

  readonly handlers: Handlers = {
    'POST /auth/token': ({ body }) => toTokenResponse(this.issueTokens(body.code)),
    'POST /auth/refresh': ({ body }) => {
      const userId = this.userIdsByRefreshToken.get(body.refresh_token);
      return userId
        ? toTokenResponse(this.issueTokens(userId))
        : new RawResponse(400, JSON.stringify({ error: 'invalid_grant' }));
    },
    'POST /auth/revoke': ({ body }) => {
      this.userIdsByRefreshToken.delete(body.token);
      return new RawResponse(200, '');
    },
  };

  issueTokens(userId: string): Tokens {
    this.tokenCount += 1;
    const tokens = {
      userId,
      accessToken: `access-${this.tokenCount}`,
      refreshToken: `refresh-${this.tokenCount}`,
    };
    this.userIdsByAccessToken.set(tokens.accessToken, userId);
    this.userIdsByRefreshToken.set(tokens.refreshToken, userId);
    return tokens;
  }

  getUserId(accessToken: string) {
    return this.userIdsByAccessToken.get(accessToken);
  }

  /** The next request gets 401, and its refresh succeeds. */
  expireAccessTokens() {
    this.userIdsByAccessToken.clear();
  }

  /** The next request gets 401, and its refresh is rejected. */
  expireSessions() {
    this.userIdsByAccessToken.clear();
    this.userIdsByRefreshToken.clear();
  }
}
