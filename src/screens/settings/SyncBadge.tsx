import React from 'react';
import {StyleSheet} from 'react-native';
import type {Tone} from '../../design/tokens';
import type {ListedRecording} from '../../stores/recordingList';
import {Badge} from '../../ui/Badge';
import {Touchable} from '../../ui/Touchable';

const BADGES: Record<ListedRecording['syncState'], {text: string; tone: Tone}> =
  {
    local: {text: 'local', tone: 'neutral'},
    syncing: {text: 'syncing', tone: 'info'},
    synced: {text: 'synced', tone: 'success'},
    conflict: {text: 'conflict', tone: 'warning'},
    error: {text: 'error', tone: 'danger'},
    project: {text: 'In this project', tone: 'info'},
  };

/** Returns the explanation of a badge that needs attention, or null for the others. */
export function getBadgeExplanation({
  syncState,
  syncError,
}: ListedRecording): string | null {
  return syncState === 'conflict'
    ? 'Two devices changed the same recording, and this is the older version. Select or rename it to keep it, or delete it.'
    : syncError;
}

interface SyncBadgeProps {
  recording: ListedRecording;
  isExplained: boolean;
  onToggleExplanation: () => void;
}

/** A recording's sync state. It is a button while there is something to explain. */
export function SyncBadge({
  recording,
  isExplained,
  onToggleExplanation,
}: SyncBadgeProps): React.JSX.Element {
  const badge = BADGES[recording.syncState];
  if (getBadgeExplanation(recording) === null) {
    return <Badge {...badge} />;
  }
  return (
    <Touchable
      label={`Sync ${badge.text}`}
      hint="Shows the reason."
      isExpanded={isExplained}
      onPress={onToggleExplanation}
      style={styles.button}>
      <Badge {...badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'flex-end', justifyContent: 'center'},
});
