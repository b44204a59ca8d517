import { createContext, useContext, type ReactNode } from 'react';
import { StatusBar, StyleSheet, useColorScheme, View } from 'react-native';
import { darkColors, lightColors, type Colors } from './colors';

export type Appearance = 'system' | 'dark' | 'light';

interface Theme {
  isDark: boolean;
  colors: Colors;
}

const DARK_THEME: Theme = { isDark: true, colors: darkColors };
const LIGHT_THEME: Theme = { isDark: false, colors: lightColors };

const ThemeContext = createContext(DARK_THEME);

interface Props {
  appearance: Appearance;
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: Props): ReactNode {
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = scheme === 'light' ? LIGHT_THEME : DARK_THEME;
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <View style={[styles.root, { backgroundColor: theme.colors.background }]}>
        {children}
      </View>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
