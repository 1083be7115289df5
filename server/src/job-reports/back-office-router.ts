import { Router } from 'express';
import type { ApiRequest, ApiResponse } from '../api/types.ts';
import type { Dependencies } from '../dependencies.ts';
import { decodeCursor, timestampCursorSchema } from '../http/pagination.ts';
import { listJobReports } from './repository.ts';

export function createJobReportsBackOfficeRouter({
  database,
  clock,
}: Pick<Dependencies, 'database' | 'clock'>): Router {
  const router = Router();

  router.get(
    '/job-reports',
    async (request: ApiRequest<'listJobReports'>, response: ApiResponse<'listJobReports'>) => {
      const cursor = decodeCursor(request.query.cursor, timestampCursorSchema);
      response.json(await listJobReports(database, cursor, clock.getNow()));
    },
  );

  return router;
}
