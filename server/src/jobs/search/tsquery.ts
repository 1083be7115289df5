/** The text of a PostgreSQL `tsquery`. It reaches the database only as a statement parameter. */
export type TsQuery = string;

/** No document has this lexeme. */
const MATCH_NOTHING: TsQuery = `'='`;

export function matchLexeme(lexeme: string): TsQuery {
  return `'${lexeme.replace(/['\\]/g, '$&$&')}'`;
}

export function matchPrefix(prefix: string): TsQuery {
  return `${matchLexeme(prefix)}:*`;
}

export function negateQuery(query: TsQuery): TsQuery {
  return `!(${query})`;
}

export function matchAny(queries: TsQuery[]): TsQuery {
  return queries.length > 0 ? `(${[...new Set(queries)].join(' | ')})` : MATCH_NOTHING;
}

export function matchAll(queries: TsQuery[]): TsQuery {
  return queries.length > 0 ? `(${queries.join(' & ')})` : negateQuery(MATCH_NOTHING);
}
