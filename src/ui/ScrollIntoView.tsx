import React, {createContext, useCallback, useContext, useRef} from 'react';
import {View} from 'react-native';
import type {ScrollViewProps, StyleProp, ViewStyle} from 'react-native';

const RevealContext = createContext<((target: View) => void) | null>(null);

interface ScrollViewportProps {
  /** Must keep its identity, or every `ScrollIntoView` renders again. */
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

  const revealTarget = useCallback(
    (target: View) => {
      viewportRef.current?.measureInWindow((_x, top, _width, height) => {
        target.measureInWindow(
          (_targetX, targetTop, _targetWidth, targetHeight) => {
            const overflow = targetTop + targetHeight - (top + height);
            const distance = Math.min(overflow, targetTop - top);
            if (distance > 0) {
              scrollToOffset(scrollOffset.current + distance);
            }
          },
        );
      });
    },
    [scrollToOffset],
  );

  return (
    <View ref={viewportRef} collapsable={false} style={style}>
      <RevealContext value={revealTarget}>
        {children(event => {
          scrollOffset.current = event.nativeEvent.contentOffset.y;
        })}
      </RevealContext>
    </View>
  );
}

/** Scrolls its children into view if they first appear below the visible area. */
export function ScrollIntoView({
  children,
}: React.PropsWithChildren): React.JSX.Element {
  const revealTarget = useContext(RevealContext);
  const viewRef = useRef<View>(null);
  const hasAppeared = useRef(false);

  function handleLayout(): void {
    if (!hasAppeared.current && viewRef.current !== null) {
      hasAppeared.current = true;
      revealTarget?.(viewRef.current);
    }
  }

  return (
    <View ref={viewRef} onLayout={handleLayout}>
      {children}
    </View>
  );
}
