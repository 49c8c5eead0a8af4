import { useCallback } from 'react';

import { useRuntime } from '@/contexts/ServicesContext';
import { useObservable } from '@/hooks/useObservable';
import type { Preferences } from '@/services/storage/PreferenceStore';

interface PreferenceControls {
  preferences: Preferences;
  updatePreferences: (change: Partial<Preferences>) => void;
}

export function usePreferences(): PreferenceControls {
  const { preferenceStore, reportError } = useRuntime();
  const updatePreferences = useCallback(
    (change: Partial<Preferences>) => {
      preferenceStore.update(change).catch(reportError);
    },
    [preferenceStore, reportError],
  );
  return { preferences: useObservable(preferenceStore.preferences), updatePreferences };
}
