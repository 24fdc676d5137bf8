import React from 'react';
import {StyleSheet, View, type ListRenderItemInfo} from 'react-native';
// On Android, scrolling React Native's own FlatList cancels the pad's gesture.
import {FlatList} from 'react-native-gesture-handler';
import {useStore} from 'zustand';
import {useTheme} from '../../design/theme';
import {maxFontScales, space} from '../../design/tokens';
import {useRecordings, useServices} from '../../hooks/useStores';
import type {LibraryState} from '../../services/library/recordingLibrary';
import type {ListedRecording} from '../../stores/recordingList';
import {AppText} from '../../ui/AppText';
import {CARD_SIZE, RecordingCard} from './RecordingCard';

const ITEM_WIDTH = CARD_SIZE.width + space.sm;

function renderItem({
  item,
}: ListRenderItemInfo<ListedRecording>): React.JSX.Element {
  return (
    <View style={styles.item}>
      <RecordingCard recording={item} />
    </View>
  );
}

function getItemLayout(
  _recordings: unknown,
  index: number,
): {length: number; offset: number; index: number} {
  return {length: ITEM_WIDTH, offset: ITEM_WIDTH * index, index};
}

function selectEmptyMessage({isLoaded, loadError}: LibraryState): string {
  if (loadError !== null) {
    return 'Your library could not be read. See Settings.';
  }
  return isLoaded ? 'Moves you save appear here, one tap away.' : 'Loading…';
}

function EmptyStrip(): React.JSX.Element {
  const {colors} = useTheme();
  const message = useStore(useServices().library.state, selectEmptyMessage);
  return (
    <View style={[styles.empty, {borderColor: colors.track}]}>
      <AppText
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={maxFontScales.control}
        numberOfLines={2}
        style={styles.emptyText}>
        {message}
      </AppText>
    </View>
  );
}

/** A horizontal list of all recordings. Its height is constant, so loading never resizes the pad. */
export function RecordingStrip(): React.JSX.Element {
  const recordings = useRecordings(state => state.recordings);
  return (
    <View testID="recording-strip" style={styles.strip}>
      {recordings.length === 0 ? (
        <EmptyStrip />
      ) : (
        <FlatList
          horizontal
          data={recordings}
          renderItem={renderItem}
          getItemLayout={getItemLayout}
          initialNumToRender={3}
          maxToRenderPerBatch={3}
          windowSize={3}
          showsHorizontalScrollIndicator={false}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {flex: 1, height: CARD_SIZE.height},
  item: {width: ITEM_WIDTH},
  empty: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: CARD_SIZE.borderRadius,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
  emptyText: {textAlign: 'center'},
});
