import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { createElement } from 'react';
import { DevRoot } from './DevRoot';
import { loadDevServices } from './loadDevServices';

// In a browser, the sign-in popup loads this bundle only to pass its URL to the window that opened it.
const isSignInPopup = maybeCompleteAuthSession().type === 'success';

if (!isSignInPopup) {
  const servicesPromise = loadDevServices();
  registerRootComponent(() => createElement(DevRoot, { servicesPromise }));
}
