import { useLayoutEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { StatusBar } from 'expo-status-bar';
import { usePreferences } from '../../store/preferences';
import { applyScheme } from '../../theme/applyScheme';
import { SchemeContext } from '../../theme/theming';

type Props = { children: ReactNode };

export function Themed({ children }: Props): ReactNode {
  const theme = usePreferences(({ settings }) => settings.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;
  useLayoutEffect(() => applyScheme(scheme, theme === 'system'), [scheme, theme]);
  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </SchemeContext>
  );
}
