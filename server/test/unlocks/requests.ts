import { requestAsBackOffice } from '../support/client.ts';

export async function publishCompanies(ids: string[]) {
  const items = ids.map((id) => ({ id, name: `Company ${id}` }));
  await requestAsBackOffice().put('/back-office/companies').send({ items }).expect(200);
}

export function postUnlock(userId: string, companyId: string) {
  return requestAsBackOffice().post('/back-office/unlocks').send({ userId, companyId });
}
