import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radius, spacing } from '../../theme';
import { Divider } from '../Divider';
import { useContentPadding } from '../Screen';

interface CardListProps<Item> extends Pick<
  FlashListProps<Item>,
  'keyExtractor' | 'refreshControl'
> {
  items: Item[];
  renderRow: (item: Item) => ReactElement;
  /** The list scrolls to its top whenever this value changes. */
  scrollResetKey: string;
  emptyState: ReactElement;
  footer?: ReactElement;
}

/** A virtualized list whose rows together draw one card. */
export function CardList<Item>({
  items,
  renderRow,
  scrollResetKey,
  emptyState,
  footer,
  ...props
}: CardListProps<Item>) {
  const styles = useStyles();
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      {...props}
      ref={listRef}
      data={items}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.row,
            index === 0 && styles.first,
            index === items.length - 1 && styles.last,
          ]}
        >
          {index > 0 && <Divider inset />}
          {renderRow(item)}
        </View>
      )}
      ListEmptyComponent={emptyState}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      // Anchoring would follow a row to its new position whenever the list is sorted again.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useContentPadding()}
    />
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: { backgroundColor: palette.card },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  footer: { paddingTop: spacing.cardGap },
}));
