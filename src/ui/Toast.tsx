import React, {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../design/theme';
import {darkSurface, radius, shadows, space} from '../design/tokens';
import {AppText} from './AppText';
import {useAnnouncement} from './useAnnouncement';

const BASE_DURATION_MS = 2500;
const DURATION_PER_CHARACTER_MS = 45;

type ShowToast = (message: string) => void;

const ToastContext = createContext<ShowToast | null>(null);

function Toast({message}: {message: string}): React.JSX.Element {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  useAnnouncement(message);
  return (
    <View style={[styles.container, {top: insets.top + space.md}]}>
      <View
        role="alert"
        style={[styles.toast, {backgroundColor: colors.capsule}]}>
        <AppText style={styles.message}>{message}</AppText>
      </View>
    </View>
  );
}

/** Shows one transient message at a time. The message never intercepts a touch. */
export function ToastProvider({
  children,
}: React.PropsWithChildren): React.JSX.Element {
  // An object, so that repeating a message restarts its timeout.
  const [toast, setToast] = useState<{message: string} | null>(null);
  const showToast = useCallback((message: string) => setToast({message}), []);

  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    const timeout = setTimeout(
      () => setToast(null),
      BASE_DURATION_MS + toast.message.length * DURATION_PER_CHARACTER_MS,
    );
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast message={toast.message} />}
    </ToastContext>
  );
}

export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (showToast === null) {
    throw new Error('useToast requires a ToastProvider ancestor.');
  }
  return showToast;
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: 440,
    paddingHorizontal: space.xl,
    paddingVertical: space.md,
    borderRadius: radius.pad,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: darkSurface.lineStrong,
    boxShadow: shadows.floating,
  },
  message: {color: darkSurface.text, textAlign: 'center'},
});
