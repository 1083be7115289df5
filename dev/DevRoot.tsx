import { use, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../App';
import type { DevServices } from './FakePushService';
import { DeveloperPanel } from './panel/DeveloperPanel';
import { PushBanner } from './PushBanner';
import { devSettings } from './settings';

export function DevRoot({ servicesPromise }: { servicesPromise: Promise<DevServices> }): ReactElement {
  const services = use(servicesPromise);

  return (
    <SafeAreaProvider>
      <App services={services} />
      {devSettings.isPanelVisible && <DeveloperPanel services={services} />}
      <PushBanner pushService={services.pushService} />
    </SafeAreaProvider>
  );
}
