import request from 'supertest';
import { app, backOfficeHeaders } from './server.ts';

/** Returns a supertest agent that sends the account's access token with every request. */
export function requestAs(account: { authHeaders: Record<string, string> }) {
  return request.agent(app).set(account.authHeaders);
}

export function requestAsBackOffice() {
  return requestAs({ authHeaders: backOfficeHeaders });
}
