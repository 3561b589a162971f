import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { SectionHeader } from '../SectionHeader';

/** An eyebrow above a control, aligned with the titles of row groups. */
export function FinderHeading({ title }: { title: string }) {
  return <SectionHeader title={title} style={styles.heading} />;
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.xs, marginBottom: -6, paddingHorizontal: 6 },
});
