import { useCallback } from 'react';

import { useAppDispatch, useAppSelector } from '../store/hooks';
import { type Settings, settingsChanged } from '../store/settingsSlice';

export function useSetting<Name extends keyof Settings>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const dispatch = useAppDispatch();
  const value = useAppSelector((state) => state.settings[name]);
  const setValue = useCallback(
    (newValue: Settings[Name]) => void dispatch(settingsChanged({ [name]: newValue })),
    [dispatch, name],
  );
  return [value, setValue];
}
