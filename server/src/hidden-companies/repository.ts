import type { Schemas } from '../api/types.ts';
import type { Queryable } from '../database/pool.ts';

export async function listHiddenCompanies(
  database: Queryable,
  userId: string,
): Promise<Schemas['HiddenCompany'][]> {
  const { rows } = await database.query<Schemas['HiddenCompany']>(
    `SELECT company_id AS "companyId", name AS "companyName", logo_url AS "companyLogoUrl",
            created_at AS "createdAt"
     FROM hidden_companies
     JOIN companies ON companies.id = company_id
     WHERE user_id = $1
     ORDER BY created_at DESC, company_id`,
    [userId],
  );
  return rows;
}

export async function insertHiddenCompany(
  database: Queryable,
  userId: string,
  companyId: string,
  now: Date,
): Promise<void> {
  await database.query(
    `INSERT INTO hidden_companies (user_id, company_id, created_at)
     VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING`,
    [userId, companyId, now],
  );
}

export async function deleteHiddenCompany(
  database: Queryable,
  userId: string,
  companyId: string,
): Promise<void> {
  await database.query('DELETE FROM hidden_companies WHERE user_id = $1 AND company_id = $2', [
    userId,
    companyId,
  ]);
}
