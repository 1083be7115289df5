import request from 'supertest';
import { app, backOfficeHeaders } from '../support/server.ts';

export async function publishCompanies(ids: string[]) {
  const items = ids.map((id) => ({ id, name: `Company ${id}` }));
  await request(app).put('/back-office/companies').set(backOfficeHeaders).send({ items }).expect(200);
}

export function postUnlock(userId: string, companyId: string) {
  return request(app).post('/back-office/unlocks').set(backOfficeHeaders).send({ userId, companyId });
}
