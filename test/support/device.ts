import { EventEmitter } from 'node:events';

import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { getCalendars } from 'expo-localization';
import { openAuthSessionAsync } from 'expo-web-browser';
import { AppState, Dimensions, type AppStateStatus } from 'react-native';

import { USER_ID } from './builders';

const events = new EventEmitter().setMaxListeners(0);

function subscribe<Payload>(eventName: string, listener: (payload: Payload) => void) {
  events.on(eventName, listener);
  return { remove: () => void events.off(eventName, listener) };
}

function emit(eventName: string, payload: unknown) {
  act(() => void events.emit(eventName, payload));
}

function getNetworkState() {
  return { isConnected: device.isOnline, isInternetReachable: device.isOnline };
}

/** Controls what the operating system tells the app. */
export const device = {
  isOnline: true,

  /** While offline, every request to the fake API also fails. */
  setOnline(isOnline: boolean) {
    device.isOnline = isOnline;
    emit('network', getNetworkState());
  },

  setAppState(status: AppStateStatus) {
    AppState.currentState = status;
    emit('change', status);
  },

  setTimeZone(timeZone: string) {
    jest
      .mocked(getCalendars)
      .mockReturnValue([{ timeZone, calendar: null, firstWeekday: null, uses24hourClock: true }]);
  },

  setWindow(size: { width: number; height: number; fontScale: number }) {
    act(() => Dimensions.set({ window: { ...Dimensions.get('window'), ...size } }));
  },

  openUrl: (url: string) => emit('url', { url }),

  /** Chooses who completes the hosted sign-in page. The fake API accepts a user ID as the code. */
  setHostedPageUser(userId: string) {
    jest.mocked(openAuthSessionAsync).mockImplementation(async (url, redirectUri) => ({
      type: 'success',
      url: `${redirectUri}?code=${userId}&state=${new URL(url).searchParams.get('state')}`,
    }));
  },
};

export async function resetDevice() {
  events.removeAllListeners();
  device.isOnline = true;
  device.setTimeZone('Europe/London');
  device.setHostedPageUser(USER_ID);
  AppState.currentState = 'active';
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  (Linking.addEventListener as jest.Mock).mockImplementation(subscribe);
  (AppState.addEventListener as jest.Mock).mockImplementation(subscribe);
  (NetInfo.addEventListener as jest.Mock).mockImplementation((listener) => {
    listener(getNetworkState());
    return subscribe('network', listener).remove;
  });
  (NetInfo.refresh as jest.Mock).mockImplementation(async () => events.emit('network', getNetworkState()));
  await AsyncStorage.clear();
}
