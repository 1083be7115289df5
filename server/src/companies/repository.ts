import type { Schemas } from '../api/types.ts';
import type { Queryable } from '../database/pool.ts';
import { NotFoundError } from '../http/errors.ts';

export async function getCompany(database: Queryable, companyId: string): Promise<Schemas['Company']> {
  const { rows } = await database.query<Schemas['Company']>(
    `SELECT id, name, logo_url AS "logoUrl", cover_image_url AS "coverImageUrl", description
     FROM companies
     WHERE id = $1`,
    [companyId],
  );
  if (rows.length === 0) throw new NotFoundError('company_not_found', `No company has id "${companyId}"`);
  return rows[0];
}

export async function assertCompanyExists(database: Queryable, companyId: string): Promise<void> {
  await getCompany(database, companyId);
}

/** Writes in ID order, so that concurrent batches lock rows in the same order and cannot deadlock. */
export async function upsertCompanies(
  database: Queryable,
  companies: Schemas['CompanyInput'][],
): Promise<void> {
  await database.query(
    `INSERT INTO companies (id, name, logo_url, cover_image_url, description)
     SELECT id, trim(name), "logoUrl", "coverImageUrl", description
     FROM json_to_recordset($1)
       AS company (id text, name text, "logoUrl" text, "coverImageUrl" text, description text)
     ORDER BY id
     ON CONFLICT (id) DO UPDATE SET
       name = excluded.name,
       logo_url = excluded.logo_url,
       cover_image_url = excluded.cover_image_url,
       description = excluded.description`,
    [JSON.stringify(companies)],
  );
}

/** Leaves existing companies unchanged. Writes in the same order as `upsertCompanies`. */
export async function insertMissingCompanies(
  database: Queryable,
  companies: Pick<Schemas['Company'], 'id' | 'name'>[],
): Promise<void> {
  await database.query(
    `INSERT INTO companies (id, name)
     SELECT id, trim(name) FROM json_to_recordset($1) AS company (id text, name text)
     ORDER BY id
     ON CONFLICT (id) DO NOTHING`,
    [JSON.stringify(companies)],
  );
}
