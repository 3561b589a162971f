import { Children, Fragment, isValidElement, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Card } from './Card';
import { Divider } from './Divider';
import type { IconName } from './Icon';
import { SectionHeader } from './SectionHeader';
import { Text } from './Text';

interface RowGroupProps {
  title?: string;
  icon?: IconName;
  action?: ComponentProps<typeof SectionHeader>['action'];
  /** A caption under the card. */
  footer?: string;
  children: ReactNode;
  testID?: string;
}

/** An eyebrow above an unpadded card, with a divider between its direct children. */
export function RowGroup({ title, icon, action, footer, children, testID }: RowGroupProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View testID={testID} style={styles.group}>
      {title && <SectionHeader title={title} icon={icon} action={action} style={styles.header} />}
      <Card padded={false}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider inset />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footer && (
        <Text variant="caption" style={styles.footer}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  header: { marginTop: spacing.xs, paddingHorizontal: 6 },
  footer: { paddingHorizontal: 6 },
});
