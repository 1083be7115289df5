import { Router } from 'express';
import { z } from 'zod';
import type { ApiRequest, ApiResponse } from '../api/types.ts';
import { buildPage, decodeCursor } from '../http/pagination.ts';
import { listCandidates } from './candidate-repository.ts';
import { getUnlockedCandidate, unlockProfile, type UnlockDependencies } from './service.ts';

export function createUnlocksBackOfficeRouter(dependencies: UnlockDependencies): Router {
  const router = Router();

  router.get(
    '/candidates',
    async (request: ApiRequest<'listCandidates'>, response: ApiResponse<'listCandidates'>) => {
      const { companyId, cursor } = request.query;
      const candidates = await listCandidates(
        dependencies.database,
        companyId,
        decodeCursor(cursor, z.guid()),
      );
      response.json(buildPage(candidates, (candidate) => candidate.userId));
    },
  );

  router.get(
    '/candidates/:userId',
    async (request: ApiRequest<'getCandidate'>, response: ApiResponse<'getCandidate'>) => {
      const key = { userId: request.params.userId, companyId: request.query.companyId };
      response.json(await getUnlockedCandidate(dependencies, key));
    },
  );

  router.post(
    '/unlocks',
    async (request: ApiRequest<'createUnlock'>, response: ApiResponse<'createUnlock'>) => {
      response.json(await unlockProfile(dependencies, request.body));
    },
  );

  return router;
}
