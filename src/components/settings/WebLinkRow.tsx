import { openBrowserAsync } from 'expo-web-browser';
import type { ReactElement } from 'react';

import { showToast } from '../../services/toast';
import { MenuRow } from '../ui';
import type { RowLabelProps } from '../ui/RowLabel';

export function WebLinkRow({ url, ...labelProps }: RowLabelProps & { url: string }): ReactElement {
  function openPage(): void {
    openBrowserAsync(url).catch(() => showToast('We couldn’t open this page in a browser.'));
  }

  return <MenuRow {...labelProps} trailingIcon="open-outline" onPress={openPage} />;
}
