import {DefaultTheme} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTheme} from '~theme';

/** Sets the colours that show behind screens during a transition. */
export function useNavigationTheme() {
  const {colors, isDark} = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        ...DefaultTheme.colors,
        background: colors.page,
        card: colors.card,
      },
    }),
    [colors, isDark],
  );
}
