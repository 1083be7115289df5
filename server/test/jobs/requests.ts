import type { Schemas } from '../../src/api/types.ts';
import { requestAs, requestAsBackOffice } from '../support/client.ts';
import { createUser, type TestUser } from '../support/users.ts';

type SearchParameters = Schemas['JobSearch'] & { cursor?: string | null };

export function putJobs(items: unknown[]) {
  return requestAsBackOffice().put('/back-office/jobs').send({ items });
}

/** Without `user`, the request comes from a new user who lives in London. */
export async function getAsUser(path: string, query: object = {}, user?: TestUser) {
  return requestAs(user ?? (await createUser()))
    .get(path)
    .query(query);
}

export async function fetchJob(jobId: string): Promise<Schemas['Job']> {
  return (await getAsUser(`/jobs/${encodeURIComponent(jobId)}`)).body;
}

export async function fetchPage(
  parameters: SearchParameters = {},
  user?: TestUser,
): Promise<Schemas['JobPage']> {
  const response = await getAsUser('/jobs', parameters, user);
  if (response.status !== 200) throw new Error(`GET /jobs returned ${response.status}: ${response.text}`);
  return response.body;
}

/** Follows the cursor to the last page. */
export async function searchJobs(parameters: SearchParameters = {}, user?: TestUser) {
  const viewer = user ?? (await createUser());
  const jobs: Schemas['JobSummary'][] = [];
  let { cursor } = parameters;
  do {
    const page = await fetchPage({ ...parameters, cursor }, viewer);
    jobs.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return jobs;
}

export async function searchIds(parameters: SearchParameters = {}, user?: TestUser) {
  return (await searchJobs(parameters, user)).map((job) => job.id);
}

export async function searchTitles(q: string) {
  return (await searchJobs({ q })).map((job) => job.title);
}

export async function hideCompany(user: TestUser, companyId: string) {
  await requestAs(user).put(`/hidden-companies/${companyId}`).expect(204);
}
