import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import express, { Router, type Request } from 'express';
import type { Dependencies } from '../../src/dependencies.ts';
import { getInsight } from '../../src/insights/repository.ts';
import { getJob } from '../../src/jobs/repository.ts';

const templates = new Eta({ views: fileURLToPath(new URL('views', import.meta.url)) });

async function readCvFileName(request: Request): Promise<string | undefined> {
  const headers = { 'Content-Type': request.get('Content-Type') ?? '' };
  const file = (await new Response(request.body, { headers }).formData()).get('cv');
  return file instanceof File ? file.name : undefined;
}

/** Serves the pages that the fixtures' `applyUrl` and `sourceUrl` point at. */
export function createSampleSitesRouter({
  database,
  clock,
}: Pick<Dependencies, 'database' | 'clock'>): Router {
  async function renderEmployerPage(viewName: string, jobId: string, fileName?: string): Promise<string> {
    return templates.render(viewName, { job: await getJob(database, jobId, clock.getNow()), fileName });
  }

  const router = Router();
  router.use(express.static(fileURLToPath(new URL('public', import.meta.url))));
  router.use('/employer', express.raw({ type: 'multipart/form-data', limit: '10mb' }));

  router.get('/employer/:jobId', async (request, response) => {
    response.send(await renderEmployerPage('application-form', request.params.jobId));
  });

  router.post('/employer/:jobId', async (request, response) => {
    const fileName = await readCvFileName(request);
    response.send(await renderEmployerPage('application-received', request.params.jobId, fileName));
  });

  router.get('/employer/:jobId/how-we-hire', async (request, response) => {
    response.send(await renderEmployerPage('how-we-hire', request.params.jobId));
  });

  router.get('/publisher/:articleId', async (request, response) => {
    const article = await getInsight(database, 'news', request.params.articleId);
    response.send(templates.render('article', { article }));
  });

  return router;
}
