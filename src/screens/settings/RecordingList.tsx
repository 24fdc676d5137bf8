import React, {useCallback, useImperativeHandle, useRef, useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import {space} from '../../design/tokens';
import {useRecordings} from '../../hooks/useStores';
import type {ListedRecording} from '../../stores/recordingList';
import {CardSegment} from '../../ui/CardSegment';
import {ScrollViewport} from '../../ui/ScrollIntoView';
import {LibraryStatus} from './LibraryStatus';
import {RecordingRow} from './RecordingRow';
import type {RowPanel} from './RecordingRow';
import type {OpenOverlay} from './useSettingsOverlay';

const INITIAL_ROW_COUNT = 10;
/** Rows are rendered for this many viewport heights. */
const RENDER_WINDOW_SIZE = 5;

export interface RecordingListHandle {
  scrollToRecordings(): void;
}

interface RecordingListProps {
  ref: React.Ref<RecordingListHandle>;
  contentStyle: StyleProp<ViewStyle>;
  openOverlay: OpenOverlay;
  /** Sections that scroll with the list, above it. */
  children: React.ReactNode;
}

/** The virtualised list of recordings. At most one row has a panel open. */
export function RecordingList({
  ref,
  contentStyle,
  openOverlay,
  children,
}: RecordingListProps): React.JSX.Element {
  const recordings = useRecordings(state => state.recordings);
  const [panel, setPanel] = useState<RowPanel | null>(null);
  const listRef = useRef<FlatList<ListedRecording>>(null);
  const sectionsHeight = useRef(0);

  const scrollToOffset = useCallback(
    (offset: number) => listRef.current?.scrollToOffset({offset}),
    [],
  );

  useImperativeHandle(ref, () => ({
    scrollToRecordings: () => scrollToOffset(sectionsHeight.current),
  }));

  return (
    <ScrollViewport scrollToOffset={scrollToOffset} style={styles.list}>
      {onScroll => (
        <FlatList
          onScroll={onScroll}
          ref={listRef}
          testID="recording-list"
          data={recordings}
          renderItem={({item, index}) => (
            <CardSegment
              testID="recording-row"
              isFirst={index === 0}
              isLast={index === recordings.length - 1}>
              <RecordingRow
                recording={item}
                panelKind={panel?.recordingId === item.id ? panel.kind : null}
                setPanel={setPanel}
                openOverlay={openOverlay}
              />
            </CardSegment>
          )}
          ListHeaderComponent={
            <>
              {children && (
                <View
                  style={styles.sections}
                  onLayout={event => {
                    sectionsHeight.current = event.nativeEvent.layout.height;
                  }}>
                  {children}
                </View>
              )}
              <LibraryStatus isEmpty={recordings.length === 0} />
            </>
          }
          initialNumToRender={INITIAL_ROW_COUNT}
          windowSize={RENDER_WINDOW_SIZE}
          // On Android, clipping detaches a focused input when the keyboard covers it.
          removeClippedSubviews={false}
          keyboardShouldPersistTaps="always"
          contentContainerStyle={contentStyle}
        />
      )}
    </ScrollViewport>
  );
}

const styles = StyleSheet.create({
  // Slightly wider than the columns beside it.
  list: {flex: 1.15},
  sections: {gap: space.xxl, paddingBottom: space.xxl},
});
