import { useAppTheme } from '../../theme';

/** The options of every stack navigator. Screens draw their own top bar. */
export function useStackOptions() {
  const { palette } = useAppTheme();
  return { headerShown: false, contentStyle: { backgroundColor: palette.page } };
}
