import X from 'lucide-react-native/icons/x';
import React, {useCallback, useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../design/theme';
import {maxFontScales, radius, shadows, space} from '../design/tokens';
import {AppText} from './AppText';
import {Button} from './Button';
import type {ButtonProps} from './Button';
import {IconButton} from './IconButton';
import {KeyboardAvoider} from './KeyboardAvoider';
import {Overlay} from './Overlay';
import type {OverlayControl} from './Overlay';
import {useIsShortWindow} from './RootSize';
import {ScrollViewport} from './ScrollIntoView';
import {useIsKeyboardVisible} from './useIsKeyboardVisible';

const DRAG_THRESHOLD = 10;
const CLOSE_DISTANCE = 72;

interface BottomSheetProps extends OverlayControl {
  title: string;
  /** An explanation above the content. */
  description?: string;
  /** Buttons that stay visible while the content scrolls: below it, or beside the title in a short window. */
  actions?: readonly ButtonProps[];
  /** Mounted only while the sheet is shown, so its state resets on each opening. */
  children: React.ReactNode;
}

/** A modal sheet at the bottom of a `Screen`, with scrolling content. */
export function BottomSheet({
  isVisible,
  ...panelProps
}: BottomSheetProps): React.JSX.Element {
  return (
    <Overlay
      isVisible={isVisible}
      onClose={panelProps.onClose}
      transition="rise">
      <KeyboardAvoider>
        <SheetPanel {...panelProps} />
      </KeyboardAvoider>
    </Overlay>
  );
}

function SheetPanel({
  title,
  description,
  onClose,
  actions = [],
  children,
}: Omit<BottomSheetProps, 'isVisible'>): React.JSX.Element {
  const {colors} = useTheme();
  const isShortWindow = useIsShortWindow();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const scrollRef = useRef<ScrollView>(null);
  // Not animated: a keystroke in a field would cancel the animation.
  const scrollToOffset = useCallback(
    (y: number) => scrollRef.current?.scrollTo({y, animated: false}),
    [],
  );

  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{translateY: dragOffset.value}],
  }));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(DRAG_THRESHOLD)
    .onUpdate(event => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event, isSuccess) => {
      if (isSuccess && event.translationY > CLOSE_DISTANCE) {
        onClose();
      }
      dragOffset.set(withTiming(0));
    });

  const buttons = actions.map(action => (
    <Button
      key={action.label}
      {...action}
      style={!isShortWindow && styles.footerButton}
    />
  ));
  const panelStyle = {
    backgroundColor: colors.card,
    borderColor: colors.divider,
    paddingBottom: isKeyboardVisible ? 0 : insets.bottom,
  };

  return (
    <View style={[styles.container, {paddingTop: insets.top + space.sm}]}>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[
          styles.panel,
          isShortWindow && styles.widePanel,
          panelStyle,
          dragStyle,
        ]}>
        <GestureDetector gesture={dragGesture}>
          <View>
            <View style={[styles.grabber, {backgroundColor: colors.track}]} />
            <View style={styles.header}>
              <AppText
                role="heading"
                variant="heading"
                numberOfLines={2}
                maxFontSizeMultiplier={maxFontScales.control}
                style={styles.title}>
                {title}
              </AppText>
              {isShortWindow && buttons}
              <IconButton label="Close" icon={X} onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        <ScrollViewport scrollToOffset={scrollToOffset} style={styles.viewport}>
          {onScroll => (
            <ScrollView
              ref={scrollRef}
              onScroll={onScroll}
              scrollEventThrottle={16}
              keyboardShouldPersistTaps="always"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}>
              {description !== undefined && (
                <AppText color="textSecondary">{description}</AppText>
              )}
              {children}
            </ScrollView>
          )}
        </ScrollViewport>
        {!isShortWindow && buttons.length > 0 && (
          <View style={styles.footer}>{buttons}</View>
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  panel: {
    width: '100%',
    maxWidth: 480,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: 0,
    boxShadow: shadows.floating,
  },
  widePanel: {maxWidth: 640},
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: 6,
    borderRadius: radius.pill,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: 6,
  },
  title: {flex: 1},
  viewport: {flexShrink: 1},
  content: {
    gap: space.lg,
    paddingHorizontal: space.xl,
    paddingTop: space.xs,
    paddingBottom: space.xl,
  },
  footer: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingTop: space.xs,
    paddingBottom: space.lg,
  },
  footerButton: {flex: 1},
});
