import { Router, type Request } from 'express';
import type { Schemas } from '../api/types.ts';
import type { Dependencies } from '../dependencies.ts';
import {
  buildBlogPostRecord,
  buildInterviewRecord,
  buildNewsArticleRecord,
  type InsightRecord,
} from './insight-records.ts';
import { withdrawInsight } from './publishing-repository.ts';
import { publishInsights } from './publishing-service.ts';

export function createInsightsBackOfficeRouter({ database }: Pick<Dependencies, 'database'>): Router {
  const router = Router();

  function addCollectionRoutes<Input>(
    path: string,
    itemType: Schemas['InsightType'],
    buildRecord: (input: Input) => InsightRecord,
  ): void {
    router.put(
      path,
      async (request: Request<object, Schemas['BatchResult'], { items: Input[] }>, response) => {
        const { items } = request.body;
        await publishInsights(database, items.map(buildRecord));
        response.json({ itemCount: items.length });
      },
    );

    router.delete(`${path}/:id`, async (request, response) => {
      await withdrawInsight(database, { itemType, itemId: request.params.id });
      response.sendStatus(204);
    });
  }

  addCollectionRoutes('/interviews', 'interview', buildInterviewRecord);
  addCollectionRoutes('/blog-posts', 'blog', buildBlogPostRecord);
  addCollectionRoutes('/news-articles', 'news', buildNewsArticleRecord);
  return router;
}
