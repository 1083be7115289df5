import OAuth2Server from '@node-oauth/oauth2-server';
import { Router, type Request } from 'express';
import { z } from 'zod';
import { emailSchema, newPasswordSchema } from '../accounts/credential-schemas.ts';
import { authenticateUser, registerUser } from '../accounts/service.ts';
import { createOAuthServer, throwOriginalError, type OAuthDependencies } from '../auth/oauth-server.ts';
import { createFieldError } from '../http/errors.ts';
import { getIpAddress } from '../http/ip-address.ts';
import {
  buildAuthorizationUrls,
  parseAuthorizationRequest,
  type AuthorizationRequest,
} from './authorization-request.ts';
import { parseForm, sendForm, signInSchema, WRONG_CREDENTIALS_ERRORS } from './forms.ts';

const FORMS_BY_PROMPT = {
  login: {
    templateName: 'sign-in',
    schema: signInSchema,
    submitCredentials: authenticateUser,
    rejectionErrors: WRONG_CREDENTIALS_ERRORS,
  },
  create: {
    templateName: 'create-account',
    schema: z.object({ email: emailSchema, password: newPasswordSchema }),
    submitCredentials: registerUser,
    rejectionErrors: { email: ['This email already has an account. Sign in instead.'] },
  },
};

export function createAuthorizationRouter(dependencies: OAuthDependencies): Router {
  const oauthServer = createOAuthServer(dependencies);
  const router = Router();

  function getAuthorizationRequest(request: Request): AuthorizationRequest {
    const query = parseAuthorizationRequest(request.query, dependencies.redirectUris);
    if (!query) throw createFieldError('query', 'is not an authorization request');
    return query;
  }

  router.get('/auth/authorize', (request, response) => {
    const query = getAuthorizationRequest(request);
    sendForm(response, FORMS_BY_PROMPT[query.prompt].templateName, buildAuthorizationUrls(query));
  });

  router.post('/auth/authorize', async (request, response) => {
    const query = getAuthorizationRequest(request);
    const urls = buildAuthorizationUrls(query);
    const { templateName, schema, submitCredentials, rejectionErrors } = FORMS_BY_PROMPT[query.prompt];

    const { values, errors } = parseForm(schema, request);
    if (!values) return sendForm(response, templateName, urls, errors);
    const user = await submitCredentials(dependencies, { ...values, ipAddress: getIpAddress(request) });
    if (!user) return sendForm(response, templateName, urls, rejectionErrors);

    const oauthRequest = new OAuth2Server.Request({ headers: {}, method: request.method, query });
    const oauthResponse = new OAuth2Server.Response();
    await oauthServer
      .authorize(oauthRequest, oauthResponse, {
        allowEmptyState: true,
        authenticateHandler: { handle: () => user },
      })
      .catch(throwOriginalError);
    response.redirect(oauthResponse.get('Location'));
  });

  return router;
}
