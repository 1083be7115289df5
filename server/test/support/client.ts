import request from 'supertest';
import { app, backOfficeHeaders } from './server.ts';

export interface SignedInUser {
  authHeaders: Record<string, string>;
}

/** Returns a supertest agent that sends the account's access token with every request. */
export function requestAs(account: SignedInUser) {
  return request.agent(app).set(account.authHeaders);
}

export function requestAsBackOffice() {
  return requestAs({ authHeaders: backOfficeHeaders });
}
