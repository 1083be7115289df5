import { useEffect, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import type { CameraPermissions } from '../services/camera';
import { useIsAppFocused } from './useIsAppFocused';

/** Prompts on mount, and rechecks when the user returns to the app. Undefined until the user has answered. */
export function useCameraPermissions(): CameraPermissions | undefined {
  const { camera } = useServices();
  const isAppFocused = useIsAppFocused();
  const [permissions, setPermissions] = useState<CameraPermissions>();
  const hasAnswered = permissions !== undefined;

  useEffect(() => {
    void camera.requestPermissions().then(setPermissions);
  }, [camera]);

  // Android backgrounds the app during each prompt, so an earlier recheck would report a denial.
  useEffect(() => {
    if (hasAnswered && isAppFocused) void camera.getPermissions().then(setPermissions);
  }, [camera, hasAnswered, isAppFocused]);

  return permissions;
}
