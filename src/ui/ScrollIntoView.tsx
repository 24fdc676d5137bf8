import React, {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
} from 'react';
import {View} from 'react-native';
import type {ScrollViewProps, StyleProp, ViewStyle} from 'react-native';
import {space} from '../design/tokens';

const RevealContext = createContext<((target: View) => void) | null>(null);

/** Uses `measure`, whose results are comparable while a sheet is moving; `measureInWindow`'s are not. */
function measureView(
  view: View | null,
  onMeasure: (pageY: number, height: number) => void,
): void {
  view?.measure((_x, _y, _width, height, _pageX, pageY) =>
    onMeasure(pageY, height),
  );
}

interface ScrollViewportProps {
  /** Must keep its identity, or every `ScrollIntoView` scrolls again. */
  scrollToOffset: (offset: number) => void;
  style: StyleProp<ViewStyle>;
  /** Renders the scroll view or list, which must receive `onScroll`. */
  children: (onScroll: ScrollViewProps['onScroll']) => React.ReactNode;
}

/** Wraps a vertical scroll view, so that a `ScrollIntoView` inside it can scroll it. */
export function ScrollViewport({
  scrollToOffset,
  style,
  children,
}: ScrollViewportProps): React.JSX.Element {
  const viewportRef = useRef<View>(null);
  const scrollOffset = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(Infinity);

  const revealTarget = useCallback(
    (target: View) => {
      measureView(viewportRef.current, viewportTop => {
        measureView(target, (top, height) => {
          const spaceAbove = top - viewportTop;
          const overflow = spaceAbove + height + space.md - viewportHeight;
          const distance = Math.min(overflow, spaceAbove);
          if (distance > 0) {
            scrollToOffset(scrollOffset.current + distance);
          }
        });
      });
    },
    [scrollToOffset, viewportHeight],
  );

  return (
    <View
      ref={viewportRef}
      onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
      style={style}>
      <RevealContext value={revealTarget}>
        {children(event => {
          scrollOffset.current = event.nativeEvent.contentOffset.y;
        })}
      </RevealContext>
    </View>
  );
}

interface ScrollIntoViewProps {
  isEnabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: React.ReactNode;
}

/** Scrolls down to its children when they appear, and when the keyboard shrinks the viewport. */
export function ScrollIntoView({
  isEnabled = true,
  style,
  children,
}: ScrollIntoViewProps): React.JSX.Element {
  const revealTarget = useContext(RevealContext);
  const viewRef = useRef<View>(null);
  const [hasLayout, setHasLayout] = useState(false);

  useEffect(() => {
    if (isEnabled && hasLayout && viewRef.current !== null) {
      revealTarget?.(viewRef.current);
    }
  }, [hasLayout, isEnabled, revealTarget]);

  return (
    <View ref={viewRef} onLayout={() => setHasLayout(true)} style={style}>
      {children}
    </View>
  );
}
