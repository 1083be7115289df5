import axios from 'axios';
import { reloadAppAsync } from 'expo';
import type { Job, Unlock } from '../../src/services/api/types';
import type { DevServices } from '../FakePushService';

interface PanelAction {
  label: string;
  /** Resolves to a sentence that describes the result. */
  runAction(services: DevServices): Promise<string>;
}

/** Identifies the user by the refresh token, which outlives the access token and its injected faults. */
async function postDevRequest<Body>(services: DevServices, path: string, body: object = {}): Promise<Body> {
  const tokens = await services.tokenStorage.loadTokens();
  if (!tokens) throw new Error('Sign in first.');

  const { status, data } = await axios.post(`${services.apiUrl}/dev/me${path}`, body, {
    headers: { Authorization: `Bearer ${tokens.refreshToken}` },
    validateStatus: null,
  });
  if (status >= 400) throw new Error(data.detail);
  return data;
}

function createFaultAction(label: string, faults: object, result: string): PanelAction {
  return { label, runAction: (services) => postDevRequest(services, '/faults', faults).then(() => result) };
}

export const PANEL_ACTIONS: PanelAction[] = [
  {
    label: 'Unlock my profile',
    async runAction(services) {
      const { companyName } = await postDevRequest<Unlock>(services, '/unlock');
      const permissionStatus = await services.notificationPermissions.getStatus();
      return `${companyName} unlocked the profile. Notification permission is ${permissionStatus}.`;
    },
  },
  {
    label: 'Launch from an unlock alert',
    async runAction(services) {
      const { companyName } = await postDevRequest<Unlock>(services, '/unlock');
      await services.pushService.saveLaunchMessage({
        title: companyName,
        body: '',
        data: { type: 'unlock' },
      });
      await reloadAppAsync();
      return 'Relaunching.';
    },
  },
  {
    label: 'Expire a saved job',
    async runAction(services) {
      const { title } = await postDevRequest<Job>(services, '/expire-saved-job');
      return `${title} is past its deadline. Refresh Saved.`;
    },
  },
  createFaultAction('Return 401', { shouldRejectAccessToken: true }, 'The next request refreshes its token.'),
  createFaultAction('Expire session', { shouldExpireSession: true }, 'The next request opens Welcome.'),
  createFaultAction('Drop upload at 50%', { shouldDropUpload: true }, 'The next upload fails once.'),
  createFaultAction('Start returning 500', { serverErrorPath: '/' }, 'Every request fails with 500.'),
  createFaultAction('Stop returning 500', { serverErrorPath: null }, 'Requests succeed again.'),
];
