import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { createThemedStyles } from '../context/ThemeContext';
import { radius, spacing } from '../theme';
import { SheetContent, type SheetContentProps } from './SheetContent';
import { ToastHost } from './ToastHost';

const ANIMATION = { duration: 220 };
const HANDLE_HEIGHT = 24;

type Props = SheetContentProps & {
  visible: boolean;
  /** Names a sheet that has no `title`. */
  accessibilityLabel?: string;
  /** Must be false while `onClose` may leave the sheet visible. */
  swipeToClose?: boolean;
};

function SheetHandle() {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleIndicator} />
    </View>
  );
}

function SheetOverlay(props: Props) {
  const { visible, onClose, swipeToClose = true } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [containerHeight, setContainerHeight] = useState(
    useSafeAreaFrame().height,
  );
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: animatedIndex.get() + 1,
  }));

  // The owner may clear the sheet's data when it closes; the exit animation shows the last content.
  const lastVisibleProps = useRef(props);
  if (visible) {
    lastVisibleProps.current = props;
  }

  useEffect(() => {
    if (visible) {
      sheetRef.current?.expand();
    } else {
      sheetRef.current?.close();
    }
  }, [visible]);

  const maxHeight = Math.max(
    containerHeight - insets.top - HANDLE_HEIGHT - spacing.sm,
    0,
  );
  return (
    <GestureHandlerRootView style={[styles.flex, !visible && styles.closing]}>
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]}
        onLayout={event => setContainerHeight(event.nativeEvent.layout.height)}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={styles.flex}
        />
      </Animated.View>
      {visible && <ToastHost />}
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        animationConfigs={ANIMATION}
        enablePanDownToClose={swipeToClose}
        enableContentPanningGesture={false}
        handleComponent={SheetHandle}
        backgroundComponent={null}
        style={styles.sheet}
        onClose={visible ? onClose : undefined}
      >
        <BottomSheetView>
          <SheetContent {...lastVisibleProps.current} maxHeight={maxHeight} />
        </BottomSheetView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}

/** iOS presents one modal per parent, so a sheet that opens over another must be its child. */
export function Sheet(props: Props) {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const { visible, onClose, title, accessibilityLabel = title } = props;
  const [isMounted, setIsMounted] = useState(visible);

  useEffect(() => {
    if (visible) {
      setIsMounted(true);
      return;
    }
    const timer = setTimeout(() => setIsMounted(false), ANIMATION.duration);
    return () => clearTimeout(timer);
  }, [visible]);

  const isAnimatingOut = isMounted && !isMotionReduced;
  // A modal would cover a screen that opens above its owner, such as the Paywall.
  if (!isFocused || !(visible || isAnimatingOut)) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={accessibilityLabel}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        aria-hidden={!visible}
        onAccessibilityEscape={onClose}
        style={styles.flex}
      >
        <SheetOverlay {...props} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  flex: { flex: 1 },
  closing: { pointerEvents: 'none' },
  backdrop: { backgroundColor: colors.backdrop },
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    height: HANDLE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handleIndicator: {
    width: 36,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
}));
