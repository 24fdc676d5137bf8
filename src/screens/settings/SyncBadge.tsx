import React from 'react';
import {StyleSheet} from 'react-native';
import type {Tone} from '../../design/tokens';
import type {SyncState} from '../../types/recording';
import {Badge} from '../../ui/Badge';
import {Touchable} from '../../ui/Touchable';

const TONES: Record<SyncState, Tone> = {
  local: 'neutral',
  syncing: 'info',
  synced: 'success',
  conflict: 'warning',
  error: 'danger',
};

interface SyncBadgeProps {
  syncState: SyncState;
  isExplained: boolean;
  /** Null if there is nothing to explain. */
  onToggleExplanation: (() => void) | null;
}

/** A recording's sync state. It is a button while there is something to explain. */
export function SyncBadge({
  syncState,
  isExplained,
  onToggleExplanation,
}: SyncBadgeProps): React.JSX.Element {
  const badge = <Badge text={syncState} tone={TONES[syncState]} />;
  if (onToggleExplanation === null) {
    return badge;
  }
  return (
    <Touchable
      label={`Sync ${syncState}`}
      hint="Shows the reason."
      isExpanded={isExplained}
      onPress={onToggleExplanation}
      style={styles.button}>
      {badge}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center'},
});
