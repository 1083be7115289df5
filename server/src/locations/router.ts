import { Router } from 'express';
import type { ApiRequest, ApiResponse } from '../api/types.ts';
import type { Dependencies } from '../dependencies.ts';
import { BadRequestError } from '../http/errors.ts';
import { findProfile } from '../profiles/repository.ts';
import { resolveLocationQuery } from './location-query.ts';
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
        throw new BadRequestError('invalid_request', 'request/query must have both lat and lng, or neither');
      }
      const profile = await findProfile(database, response.locals.userId);
      const userCountryCode = profile ? resolveLocationQuery(gazetteer, profile.location).countryCode : null;
      response.json({ items: suggestLocations(gazetteer, q, userCountryCode) });
    },
  );

  return router;
}
