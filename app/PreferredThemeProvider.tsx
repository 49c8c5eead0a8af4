import { useEffect, type ReactElement, type ReactNode } from 'react';

import { ThemeProvider } from '@/contexts/ThemeContext';
import { usePreferences } from '@/hooks/account/usePreferences';
import { useServices } from '@/hooks/useServices';

/** Applies the Appearance preference to the app's views and to the system's views in the app. */
export function PreferredThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { appearance } = usePreferences().preferences;
  const { systemSettings } = useServices();

  useEffect(() => {
    systemSettings.setAppearance(appearance);
  }, [appearance, systemSettings]);

  return <ThemeProvider appearance={appearance}>{children}</ThemeProvider>;
}
