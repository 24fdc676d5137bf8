import React, {useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../design/theme';
import {space} from '../design/tokens';
import {KeyboardAvoider} from '../ui/KeyboardAvoider';
import {useRootSize} from '../ui/RootSize';
import {Screen} from '../ui/Screen';
import {CloudSection} from './settings/CloudSection';
import {EnvelopeSection} from './settings/EnvelopeSection';
import {FeelSection} from './settings/FeelSection';
import {MidiSection} from './settings/MidiSection';
import {RecordingList} from './settings/RecordingList';
import type {RecordingListHandle} from './settings/RecordingList';
import {SettingsHeader} from './settings/SettingsHeader';
import {useSettingsOverlay} from './settings/useSettingsOverlay';

const MIN_COLUMN_WIDTH = 340;
const MAX_COLUMN_COUNT = 3;
const MAX_CONTENT_WIDTH = 1400;

interface SettingsScreenProps {
  onBack: () => void;
}

/** The settings and the recordings, in one to three columns that scroll separately. */
export function SettingsScreen({
  onBack,
}: SettingsScreenProps): React.JSX.Element {
  const {pagePadding} = useTheme();
  const {width} = useRootSize();
  const insets = useSafeAreaInsets();
  const {overlay, openOverlay} = useSettingsOverlay();
  const listRef = useRef<RecordingListHandle>(null);

  const safeWidth = width - insets.left - insets.right;
  const columnCount = Math.min(
    MAX_COLUMN_COUNT,
    Math.floor(safeWidth / MIN_COLUMN_WIDTH),
  );
  const isSingleColumn = columnCount <= 1;

  const pageStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left + pagePadding / 2,
    paddingRight: insets.right + pagePadding / 2,
  };
  const columnPadding = {
    paddingTop: space.sm,
    paddingHorizontal: pagePadding / 2,
    paddingBottom: insets.bottom + pagePadding,
  };

  const envelope = <EnvelopeSection key="envelope" />;
  const feel = <FeelSection key="feel" />;
  const midi = <MidiSection key="midi" openOverlay={openOverlay} />;
  const cloud = <CloudSection key="cloud" />;

  function renderColumn(sections: React.ReactNode): React.JSX.Element {
    return (
      <ScrollView
        style={styles.column}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={[styles.sections, columnPadding]}>
        {sections}
      </ScrollView>
    );
  }

  return (
    <Screen overlays={overlay}>
      <KeyboardAvoider>
        <View style={[styles.page, pageStyle]}>
          <SettingsHeader
            onBack={onBack}
            onShowRecordings={
              isSingleColumn
                ? () => listRef.current?.scrollToRecordings()
                : null
            }
          />
          <View style={styles.columns}>
            {columnCount === 2 && renderColumn([envelope, feel, midi, cloud])}
            {columnCount === 3 && renderColumn([envelope, midi])}
            {columnCount === 3 && renderColumn([feel, cloud])}
            <RecordingList
              ref={listRef}
              contentStyle={columnPadding}
              openOverlay={openOverlay}>
              {isSingleColumn && [envelope, feel, midi, cloud]}
            </RecordingList>
          </View>
        </View>
      </KeyboardAvoider>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
  },
  columns: {flex: 1, flexDirection: 'row'},
  column: {flex: 1},
  sections: {gap: space.xxl},
});
