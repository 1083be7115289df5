import type { Queryable } from '../database/pool.ts';

type Row = Record<string, unknown>;

interface ExportedTable {
  /** Columns of another table that describe what a row refers to by ID. */
  lookup?: { columns: string; join: string };
  /** Secrets, and keys that have a meaning only inside the server. */
  omittedColumns?: string[];
}

const JOB_LOOKUP = {
  columns: 'jobs.title AS job_title, jobs.company_name, jobs.apply_url',
  join: 'JOIN jobs ON jobs.id = owned.job_id',
};

const COMPANY_LOOKUP = {
  columns: 'companies.name AS company_name',
  join: 'JOIN companies ON companies.id = owned.company_id',
};

/** Every table that has a user_id column. A new column is exported unless it is listed as omitted. */
const EXPORTED_TABLES: Record<string, ExportedTable> = {
  profiles: {},
  favourites: { lookup: JOB_LOOKUP },
  applications: { lookup: JOB_LOOKUP },
  saved_insights: {},
  job_alerts: { omittedColumns: ['search_key'] },
  hidden_companies: { lookup: COMPANY_LOOKUP },
  job_reports: { lookup: JOB_LOOKUP },
  unlocks: { lookup: COMPANY_LOOKUP },
  video_cvs: { omittedColumns: ['storage_keys', 'sequence_number'] },
  decks: {},
  deck_cards: {},
  seen_items: { omittedColumns: ['duplicate_key'] },
  notification_preferences: {},
  push_tokens: { omittedColumns: ['token'] },
  sessions: { omittedColumns: ['last_used_refresh_token_hash'] },
  authorization_codes: { omittedColumns: ['code_hash', 'code_challenge'] },
  email_tokens: { omittedColumns: ['token_hash'] },
};

function convertToCamelCase(name: string): string {
  return name.replace(/_(\w)/g, (_match, letter: string) => letter.toUpperCase());
}

function formatRow(row: Row, omittedColumns: string[]): Row {
  const entries = Object.entries(row).filter(([column]) => !omittedColumns.includes(column));
  return Object.fromEntries(entries.map(([column, value]) => [convertToCamelCase(column), value]));
}

/** Returns `account`, and an array of the user's rows for each table. */
export async function readUserData(
  database: Queryable,
  userId: string,
): Promise<Record<string, Row | Row[]>> {
  const { rows: users } = await database.query<Row>('SELECT * FROM users WHERE id = $1', [userId]);
  const [account] = users.map((user) => formatRow(user, ['password_hash', 'deleted_at']));
  const userData: Record<string, Row | Row[]> = { account };

  for (const [tableName, { lookup, omittedColumns = [] }] of Object.entries(EXPORTED_TABLES)) {
    const columns = lookup ? `owned.*, ${lookup.columns}` : 'owned.*';
    const { rows } = await database.query<Row>(
      `SELECT ${columns} FROM ${tableName} AS owned ${lookup?.join ?? ''} WHERE owned.user_id = $1`,
      [userId],
    );
    userData[convertToCamelCase(tableName)] = rows.map((row) =>
      formatRow(row, ['user_id', ...omittedColumns]),
    );
  }
  return userData;
}
