import type { Job } from '../../src/services/api/types';
import { buildJob } from './builders';
import { renderApp, type RenderAppOptions } from './renderApp';

/** Launches the app from a deep link to a new job. */
export async function renderJobDetail(overrides?: Partial<Job>, { data, handlers }: RenderAppOptions = {}) {
  const job = buildJob(overrides);
  const app = await renderApp({ path: `jobs/${job.id}`, data: { jobs: [job], ...data }, handlers });
  return { ...app, job };
}
