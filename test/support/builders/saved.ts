import type { Application, Favourite, InsightItem, SavedInsight } from '../../../src/services/api/types';
import { buildBlogItem } from './insights';
import { buildJobSummary } from './jobs';
import { getRelativeTimestamp } from './timestamps';

export function buildFavourite(job = buildJobSummary(), overrides: Partial<Favourite> = {}): Favourite {
  return { jobId: job.id, job, createdAt: getRelativeTimestamp(-1), ...overrides };
}

export function buildSavedInsight(
  insight: InsightItem = buildBlogItem(),
  overrides: { createdAt?: string; isWithdrawn?: boolean } = {},
): SavedInsight {
  return { ...insight, createdAt: getRelativeTimestamp(-1), isWithdrawn: false, ...overrides };
}

export function buildApplication(job = buildJobSummary(), overrides: Partial<Application> = {}): Application {
  const { stage = 'applied', updatedAt = getRelativeTimestamp(-1) } = overrides;
  return {
    jobId: job.id,
    job,
    stage,
    note: '',
    stageChanges: [{ stage, changedAt: updatedAt }],
    updatedAt,
    ...overrides,
  };
}
