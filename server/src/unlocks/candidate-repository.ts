import type { Schemas } from '../api/types.ts';
import type { Queryable } from '../database/pool.ts';
import { PAGE_SIZE } from '../http/pagination.ts';
import type { UnlockKey } from './repository.ts';

export interface CandidateRow extends Omit<Schemas['Candidate'], 'email' | 'videoUrl'> {
  confirmedEmail: string | null;
  videoCvId: string | null;
}

const SUMMARY_COLUMNS_SQL = `
  profiles.user_id AS "userId", study_level AS "studyLevel", university, graduation_year AS "graduationYear",
  seeking_status AS "seekingStatus", topics, json_build_object('label', location_label) AS location,
  video_cvs.id IS NOT NULL AS "hasVideoCv"`;

/** The profiles that company $1 may see. */
const VISIBLE_PROFILES_SQL = `
  FROM profiles
  JOIN users ON users.id = profiles.user_id
  LEFT JOIN video_cvs ON video_cvs.user_id = profiles.user_id AND video_cvs.state = 'ready'
  WHERE is_visible_to_recruiters
    AND users.deleted_at IS NULL
    AND NOT EXISTS (SELECT FROM hidden_companies WHERE user_id = profiles.user_id AND company_id = $1)`;

export async function listCandidates(
  database: Queryable,
  companyId: string,
  lastUserId: string | undefined,
): Promise<Schemas['CandidateSummary'][]> {
  const { rows } = await database.query<Schemas['CandidateSummary']>(
    `SELECT ${SUMMARY_COLUMNS_SQL}
     ${VISIBLE_PROFILES_SQL} AND ($2::uuid IS NULL OR profiles.user_id > $2)
     ORDER BY profiles.user_id
     LIMIT $3`,
    [companyId, lastUserId, PAGE_SIZE + 1],
  );
  return rows;
}

export async function findCandidate(
  database: Queryable,
  { userId, companyId }: UnlockKey,
): Promise<CandidateRow | undefined> {
  const { rows } = await database.query<CandidateRow>(
    `SELECT ${SUMMARY_COLUMNS_SQL}, display_name AS "displayName", video_cvs.id AS "videoCvId",
            CASE WHEN users.email_confirmed_at IS NOT NULL THEN users.email END AS "confirmedEmail"
     ${VISIBLE_PROFILES_SQL} AND profiles.user_id = $2`,
    [companyId, userId],
  );
  return rows[0];
}
