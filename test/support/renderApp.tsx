import { act, render, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { App } from '../../App';
import type { NotificationPermissionStatus } from '../../src/services/notificationPermissions';
import type { Services } from '../../src/services/services';
import { dismissToast } from '../../src/services/toast';
import { FakeApi } from './api/FakeApi';
import type { ServerData } from './api/serverData';
import type { Handlers } from './api/types';
import { USER_ID } from './builders';
import { createFakeServices } from './fakeServices';
import { flushPromises } from './flushPromises';
import { writeStoredSlice } from './storage';

interface LaunchOptions {
  /** The deep link that launches the app, without its scheme: `jobs/42`. */
  path?: string;
}

export interface RenderAppOptions<Overrides = Partial<Services>> extends LaunchOptions {
  data?: Partial<ServerData>;
  handlers?: Handlers;
  services?: Overrides;
  isSignedIn?: boolean;
  notificationPermission?: NotificationPermissionStatus;
}

/** Renders the results of every response and storage operation that needs no timer. */
export async function flushUpdates() {
  await act(flushPromises);
}

async function launchApp(services: Services, api: FakeApi, { path }: LaunchOptions) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(path ? Linking.createURL(path) : null);
  render(<App services={services} />);

  // A response can mount a screen that sends further requests.
  let requestCount;
  do {
    requestCount = api.requests.length;
    await flushUpdates();
    await flushUpdates();
  } while (api.requests.length > requestCount);
}

/** Launches the real app against a fake API, by default as an onboarded user, and waits until it is idle. */
export async function renderApp<Overrides extends Partial<Services> = object>({
  data,
  handlers,
  services: serviceOverrides,
  isSignedIn = true,
  notificationPermission,
  path,
}: RenderAppOptions<Overrides> = {}) {
  const api = new FakeApi(data, handlers);
  const tokens = isSignedIn ? api.auth.issueTokens(USER_ID) : null;
  const services = Object.assign(createFakeServices(tokens, notificationPermission), serviceOverrides);
  if (isSignedIn) await writeStoredSlice('session', { userId: USER_ID });
  await launchApp(services, api, { path });

  /** Quits the app and launches it again with the same storage, services and API. */
  async function relaunchApp(options: LaunchOptions = {}) {
    screen.unmount();
    dismissToast();
    await flushPromises();
    await launchApp(services, api, options);
  }

  return { api, services, relaunchApp };
}
