import { buildBlogPost, buildCompany, buildInterview, buildJob } from '../builders';
import { buildPage, buildProblem } from './responses';
import { findInsight, findJob } from './serverData';
import type { Handlers } from './types';

const INSIGHT_NOT_FOUND = buildProblem(404, 'insight_not_found');

function containsText(text: string, searchText = '') {
  return text.toLowerCase().includes(searchText.toLowerCase());
}

export const contentHandlers: Handlers = {
  'GET /topics': (_request, data) => ({ items: data.topics }),
  'GET /locations': (_request, data) => ({ items: data.locations }),
  'GET /deck': (_request, data) => data.deck,
  'GET /feed': ({ query }, data) => buildPage(data.feed, query.cursor),

  'GET /jobs': ({ query }, data) => {
    const jobs = data.jobs.filter(
      (job) => containsText(job.title, query.q) && (query.companyId ?? job.companyId) === job.companyId,
    );
    return { ...buildPage(jobs, query.cursor), suggestion: null };
  },
  'GET /jobs/{id}': ({ params }, data) => {
    const job = findJob(data, params.id);
    return job ? buildJob(job) : buildProblem(404, 'job_not_found');
  },
  'GET /jobs/{id}/similar': () => ({ items: [] }),
  'PUT /jobs/{id}/report': () => undefined,
  'GET /companies/{id}': ({ params }, data) =>
    data.companies.find(({ id }) => id === params.id) ?? buildCompany({ id: params.id }),

  'GET /insights': ({ query }, data) => {
    const insights = data.insights.filter(
      ({ itemType, item }) =>
        (query.segment ?? itemType).startsWith(itemType) &&
        containsText('title' in item ? item.title : item.headline, query.q) &&
        (!query.category || ('category' in item && item.category === query.category)),
    );
    return buildPage(insights, query.cursor);
  },
  'GET /insights/{itemType}/{id}/related': () => ({ items: [] }),
  'GET /blog-categories': (_request, data) => ({
    items: [...new Set(data.insights.flatMap(({ item }) => ('category' in item ? [item.category] : [])))],
  }),
  'GET /interviews/{id}': ({ params }, data) => {
    const insight = findInsight(data, 'interview', params.id);
    return insight ? buildInterview(insight.item) : INSIGHT_NOT_FOUND;
  },
  'GET /blog-posts/{id}': ({ params }, data) => {
    const insight = findInsight(data, 'blog', params.id);
    return insight ? buildBlogPost(insight.item) : INSIGHT_NOT_FOUND;
  },
  'GET /news-articles/{id}': ({ params }, data) => {
    const insight = findInsight(data, 'news', params.id);
    return insight?.itemType === 'news' ? insight.item : INSIGHT_NOT_FOUND;
  },
};
