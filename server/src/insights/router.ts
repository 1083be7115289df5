import { Router } from 'express';
import type { ApiRequest, ApiResponse } from '../api/types.ts';
import type { Dependencies } from '../dependencies.ts';
import { getInsight, listBlogCategories, listRelatedInsights } from './repository.ts';
import { searchInsights } from './search-service.ts';

export function createInsightsRouter({ database }: Pick<Dependencies, 'database'>): Router {
  const router = Router();

  router.get(
    '/insights',
    async (request: ApiRequest<'listInsights'>, response: ApiResponse<'listInsights'>) => {
      response.json(await searchInsights(database, request.query));
    },
  );

  router.get(
    '/insights/:itemType/:id/related',
    async (request: ApiRequest<'listRelatedInsights'>, response: ApiResponse<'listRelatedInsights'>) => {
      const { itemType, id: itemId } = request.params;
      const { topics } = await getInsight(database, itemType, itemId);
      response.json({ items: await listRelatedInsights(database, { itemType, itemId }, topics) });
    },
  );

  router.get(
    '/interviews/:id',
    async (request: ApiRequest<'getInterview'>, response: ApiResponse<'getInterview'>) => {
      response.json(await getInsight(database, 'interview', request.params.id));
    },
  );

  router.get(
    '/blog-posts/:id',
    async (request: ApiRequest<'getBlogPost'>, response: ApiResponse<'getBlogPost'>) => {
      response.json(await getInsight(database, 'blog', request.params.id));
    },
  );

  router.get(
    '/news-articles/:id',
    async (request: ApiRequest<'getNewsArticle'>, response: ApiResponse<'getNewsArticle'>) => {
      response.json(await getInsight(database, 'news', request.params.id));
    },
  );

  router.get('/blog-categories', async (_request, response: ApiResponse<'listBlogCategories'>) => {
    response.json({ items: await listBlogCategories(database) });
  });

  return router;
}
