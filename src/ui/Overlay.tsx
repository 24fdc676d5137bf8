import React, {useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Modal from 'react-native-modal';
import {useReducedMotion} from 'react-native-reanimated';
import {useTheme} from '../design/theme';
import {opacities} from '../design/tokens';
import {useRootSize} from './RootSize';
import {useOverlayRegistration} from './Screen';

const ENTER_DURATION_MS = 280;
const EXIT_DURATION_MS = 160;

export interface OverlayControl {
  isVisible: boolean;
  /** Called on a backdrop tap, Android back, Escape and VoiceOver's escape gesture. */
  onClose: () => void;
}

interface OverlayProps extends OverlayControl {
  transition: 'rise' | 'fade';
  /** Called at the end of the enter animation (true) and of the exit animation (false). */
  onPresentedChange?: (isPresented: boolean) => void;
  children: React.ReactNode;
}

/**
 * A modal layer over a `Screen`. It renders inline at the measured root size,
 * because a native modal would cover the host app's window from a plugin.
 */
export function Overlay({
  isVisible,
  onClose,
  transition,
  onPresentedChange,
  children,
}: OverlayProps): React.JSX.Element | null {
  const {colors} = useTheme();
  const {width, height} = useRootSize();
  const isRising = !useReducedMotion() && transition === 'rise';
  // True from the end of the enter animation to the end of the exit animation.
  const [isPresented, setIsPresented] = useState(false);
  useOverlayRegistration(isVisible);

  if (!isVisible && !isPresented) {
    return null;
  }

  function changePresented(value: boolean): void {
    setIsPresented(value);
    onPresentedChange?.(value);
  }

  // Disabled at first, so that a double tap on the opening control does not close it.
  const backdropTap = Gesture.Tap()
    .runOnJS(true)
    .enabled(isPresented && isVisible)
    .onStart(() => onClose());

  // The default backdrop is a TouchableWithoutFeedback. Its react-native-web
  // version reads `element.ref`, which React 19 reports as an error.
  const backdrop = (
    <GestureDetector gesture={backdropTap}>
      <View
        testID="backdrop"
        style={[styles.backdrop, {backgroundColor: colors.backdrop}]}
      />
    </GestureDetector>
  );

  const keyboardProps = {
    onKeyUp(event: {nativeEvent: {key: string}}): void {
      if (event.nativeEvent.key === 'Escape') {
        onClose();
      }
    },
  };

  return (
    <View
      {...keyboardProps}
      // Fabric would flatten this view, and `onAccessibilityEscape` needs a native one.
      collapsable={false}
      onAccessibilityEscape={() => onClose()}
      style={[StyleSheet.absoluteFill, !isVisible && styles.exiting]}>
      <Modal
        isVisible={isVisible}
        coverScreen={false}
        deviceWidth={width}
        deviceHeight={height}
        customBackdrop={backdrop}
        backdropOpacity={opacities.backdrop}
        animationIn={isRising ? 'fadeInUp' : 'fadeIn'}
        animationOut={isRising ? 'fadeOutDown' : 'fadeOut'}
        animationInTiming={ENTER_DURATION_MS}
        animationOutTiming={EXIT_DURATION_MS}
        backdropTransitionInTiming={ENTER_DURATION_MS}
        backdropTransitionOutTiming={EXIT_DURATION_MS}
        useNativeDriver
        onBackButtonPress={onClose}
        onModalShow={() => changePresented(true)}
        onModalWillHide={Keyboard.dismiss}
        onModalHide={() => changePresented(false)}
        style={styles.modal}>
        {children}
      </Modal>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {flex: 1},
  exiting: {pointerEvents: 'none'},
  modal: {margin: 0},
});
