// SQL fragments over a row of `jobs`, which the enclosing statement must not alias. Each argument is an
// SQL expression, such as the placeholder `$2`, and never a value from a request.

function buildTimestampSql(column: string): string {
  return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

export function buildOpenCondition(nowSql: string): string {
  return `jobs.open_until > ${nowSql}`;
}

/** The job is open, and it is the newest open job among its duplicates. */
export function buildListedCondition(nowSql: string): string {
  return `(${buildOpenCondition(nowSql)} AND jobs.listed_from <= ${nowSql})`;
}

export function buildNotHiddenCondition(userIdSql: string): string {
  return `jobs.company_id NOT IN (SELECT company_id FROM hidden_companies WHERE user_id = ${userIdSql})`;
}

/** A `json` value in the shape of the API's JobSummary. */
export function buildJobSummarySql(nowSql: string): string {
  return `(
    SELECT json_build_object(
      'id', jobs.id,
      'title', jobs.title,
      'company', jobs.company_name,
      'companyId', jobs.company_id,
      'companyLogoUrl', companies.logo_url,
      'companyCoverImageUrl', companies.cover_image_url,
      'kind', jobs.kind,
      'location', jobs.location,
      'country', jobs.country,
      'topics', jobs.topics,
      'applyUrl', jobs.apply_url,
      'postedAt', ${buildTimestampSql('jobs.posted_at')},
      'deadline', jobs.deadline,
      'closesAt', ${buildTimestampSql('jobs.closes_at')},
      'status', CASE WHEN ${buildOpenCondition(nowSql)} THEN 'open' ELSE 'closed' END,
      'salary', jobs.salary,
      'workMode', jobs.work_mode,
      'visaSponsorship', jobs.visa_sponsorship
    )
    FROM companies
    WHERE companies.id = jobs.company_id
  )`;
}
