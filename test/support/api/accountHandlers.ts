import { buildHiddenCompany, buildJobAlert, buildProfile } from '../builders';
import { buildPage, buildProblem } from './responses';
import type { Handlers } from './types';

export const accountHandlers: Handlers = {
  'GET /me': (_request, data) => data.account,
  'DELETE /me': () => undefined,
  'POST /me/confirmation-email': () => undefined,
  'GET /me/export': (_request, { account, profile }) => ({ account, profile }),

  'GET /me/profile': (_request, data) => data.profile ?? buildProblem(404, 'profile_not_found'),
  'PUT /me/profile': ({ body }, data) => {
    data.profile = buildProfile({ ...data.profile, ...body });
    return data.profile;
  },
  'PUT /me/visibility': ({ body }, data) => {
    data.profile = buildProfile({ ...data.profile, ...body });
    return data.profile;
  },
  'PUT /me/time-zone': ({ body }, data) => {
    data.profile = buildProfile({ ...data.profile, ...body });
  },

  'PUT /me/push-token': () => ({ isDeliveryConfigured: true }),
  'DELETE /me/push-token': () => undefined,
  'GET /me/notification-preferences': (_request, data) => data.notificationPreferences,
  'PUT /me/notification-preferences': ({ body }, data) => {
    data.notificationPreferences = body;
    return body;
  },

  'GET /hidden-companies': (_request, data) => ({ items: data.hiddenCompanies }),
  'PUT /hidden-companies/{companyId}': ({ params }, data) => {
    data.hiddenCompanies = [buildHiddenCompany({ companyId: params.companyId }), ...data.hiddenCompanies];
  },
  'DELETE /hidden-companies/{companyId}': ({ params }, data) => {
    data.hiddenCompanies = data.hiddenCompanies.filter(({ companyId }) => companyId !== params.companyId);
  },

  'GET /job-alerts': (_request, data) => ({ items: data.jobAlerts }),
  'POST /job-alerts': ({ body }, data) => {
    data.jobAlerts = [buildJobAlert(body), ...data.jobAlerts];
    return data.jobAlerts[0];
  },
  'DELETE /job-alerts/{id}': ({ params }, data) => {
    data.jobAlerts = data.jobAlerts.filter(({ id }) => id !== params.id);
  },
  'POST /job-alerts/{id}/seen': ({ params }, data) => {
    data.jobAlerts = data.jobAlerts.map((alert) =>
      alert.id === params.id ? { ...alert, newJobCount: 0 } : alert,
    );
  },

  'GET /video-cv': (_request, data) => ({ items: data.videoCvs }),
  'GET /video-cv/{id}': ({ params }, data) =>
    data.videoCvs.find(({ id }) => id === params.id) ?? buildProblem(404, 'video_cv_not_found'),
  'DELETE /video-cv/{id}': ({ params }, data) => {
    data.videoCvs = data.videoCvs.filter(({ id }) => id !== params.id);
    if (data.profile?.videoCvId === params.id) data.profile = { ...data.profile, videoCvId: null };
  },

  'GET /unlocks': ({ query }, data) => ({
    ...buildPage(data.unlocks, query.cursor),
    unseenCount: data.unlocks.filter(({ seen }) => !seen).length,
  }),
  'POST /unlocks/seen': ({ body }, data) => {
    data.unlocks = data.unlocks.map((unlock) =>
      body.unlockIds.includes(unlock.id) ? { ...unlock, seen: true } : unlock,
    );
  },
};
