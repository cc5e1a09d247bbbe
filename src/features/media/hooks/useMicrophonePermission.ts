import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices, useToast } from '@/store/hooks';

interface MicrophonePermission {
  isPermissionDenied: boolean;
  /** Resolves to whether the microphone is allowed. */
  requestPermission: () => Promise<boolean>;
}

export function useMicrophonePermission(): MicrophonePermission {
  const { audioRecorder } = useServices();
  const { reportError } = useToast();
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  useEffect(() => {
    function readPermission(): void {
      audioRecorder.isPermissionDenied().then(setIsPermissionDenied, reportError);
    }
    readPermission();
    // The user may be returning from the system settings.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') readPermission();
    });
    return () => subscription.remove();
  }, [audioRecorder, reportError]);

  async function requestPermission(): Promise<boolean> {
    const isGranted = await audioRecorder.requestPermission();
    setIsPermissionDenied(!isGranted);
    return isGranted;
  }

  return { isPermissionDenied, requestPermission };
}
