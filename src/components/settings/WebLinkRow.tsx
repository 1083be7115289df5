import type { ReactElement } from 'react';

import { openWebPage } from '../../services/openWebPage';
import { MenuRow } from '../ui';
import type { RowLabelProps } from '../ui/RowLabel';

export function WebLinkRow({ url, ...labelProps }: RowLabelProps & { url: string }): ReactElement {
  return <MenuRow {...labelProps} trailingIcon="open-outline" onPress={() => openWebPage(url)} />;
}
