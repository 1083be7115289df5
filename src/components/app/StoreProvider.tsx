import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { Provider } from 'react-redux';

import { useServices } from '../../context/ServicesContext';
import { createAppStore } from '../../store/createAppStore';

export function StoreProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const [{ store, startListeners }] = useState(() => createAppStore(services));

  useEffect(() => startListeners(), [startListeners]);

  return <Provider store={store}>{children}</Provider>;
}
