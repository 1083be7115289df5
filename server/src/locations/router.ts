import { Router } from 'express';
import type { ApiRequest, ApiResponse } from '../api/types.ts';
import type { Dependencies } from '../dependencies.ts';
import { createFieldError } from '../http/errors.ts';
import { findUserCountryCode } from './service.ts';
import { suggestLocations, suggestNearestCity } from './suggestions.ts';

export function createLocationsRouter({
  database,
  gazetteer,
}: Pick<Dependencies, 'database' | 'gazetteer'>): Router {
  const router = Router();

  router.get(
    '/locations',
    async (request: ApiRequest<'listLocations'>, response: ApiResponse<'listLocations'>) => {
      const { q = '', lat, lng } = request.query;
      if (lat !== undefined && lng !== undefined) {
        response.json({ items: suggestNearestCity(gazetteer, { lat, lng }) });
        return;
      }
      if (lat !== undefined || lng !== undefined) {
        throw createFieldError('query', 'must have both lat and lng, or neither');
      }
      const userCountryCode = await findUserCountryCode({ database, gazetteer }, response.locals.userId);
      response.json({ items: suggestLocations(gazetteer, q, userCountryCode) });
    },
  );

  return router;
}
