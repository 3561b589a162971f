import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, spacing } from '../theme';

interface DividerProps {
  vertical?: boolean;
  /** Indents both ends by the card padding, for use in an unpadded card. */
  inset?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Divider({ vertical, inset, style }: DividerProps) {
  const styles = useStyles();
  return (
    <View style={[vertical ? styles.vertical : styles.horizontal, inset && styles.inset, style]} />
  );
}

const useStyles = createThemedStyles((palette) => ({
  horizontal: { height: 1, backgroundColor: palette.divider },
  vertical: { width: 1, alignSelf: 'stretch', backgroundColor: palette.divider },
  inset: { marginHorizontal: spacing.lg },
}));
