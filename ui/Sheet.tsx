import { useEffect, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { createThemedStyles, motion, radius, spacing } from '../theme';
import { ModalLayer, type ModalLayerProps } from './ModalLayer';
import { Text } from './Text';

interface SheetProps extends ModalLayerProps {
  subtitle?: string;
  /** False for edge-to-edge rows. */
  padded?: boolean;
  /** Pinned under the scrolling content. */
  footer?: ReactNode;
}

const ENTRY_OFFSET = 120;
const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

function useDragToDismiss(onDismiss: () => void) {
  const offset = useSharedValue(ENTRY_OFFSET);
  useEffect(() => offset.set(withSpring(0, motion.sheetSpring)), [offset]);

  const gesture = Gesture.Pan()
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      // Springs back in either case, because `onDismiss` may keep the sheet open to ask first.
      offset.set(withSpring(0, motion.sheetSpring));
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onDismiss);
      }
    });
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(0, offset.get()) }],
  }));
  return { gesture, dragStyle };
}

function SheetPanel({ title, subtitle, padded = true, footer, onDismiss, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { gesture, dragStyle } = useDragToDismiss(onDismiss);
  return (
    <Animated.View
      onAccessibilityEscape={onDismiss}
      style={[styles.panel, { paddingBottom: insets.bottom + spacing.lg }, dragStyle]}
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.header}>
          <View style={styles.handle} />
          <Text role="heading" variant="statistic" numberOfLines={3}>
            {title}
          </Text>
          {subtitle && <Text variant="secondary">{subtitle}</Text>}
        </View>
      </GestureDetector>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={padded && styles.paddedContent}
      >
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </Animated.View>
  );
}

/** A bottom sheet. Back, the scrim and dragging its header down call `onDismiss`. */
export function Sheet(props: SheetProps) {
  return (
    <ModalLayer visible={props.visible} title={props.title} onDismiss={props.onDismiss}>
      <SheetPanel {...props} />
    </ModalLayer>
  );
}

const useStyles = createThemedStyles((palette) => ({
  panel: {
    marginTop: 'auto',
    maxHeight: '86%',
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: palette.card,
  },
  header: { gap: 2, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 4,
    marginTop: spacing.sm,
    marginBottom: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: palette.buttonBorder,
  },
  paddedContent: { gap: spacing.cardGap, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
}));
