import type {Recording, RecordingSummary} from '../../src/types/recording';

/** Each simulated gesture has a unique first x. */
export function getGestureKey({previewPoints}: RecordingSummary): number {
  return previewPoints[0].x;
}

/** Returns the name that the user typed, without conflict copy suffixes. */
export function getTypedName(name: string): string {
  return name.split(' (')[0];
}

/** What the simulated users did and saw, which the final state is checked against. */
export class History {
  readonly counts = new Map<string, number>();
  /** The gesture key of every recording that was saved or listed, by id. */
  readonly gestureKeys = new Map<string, number>();
  /** Includes deletions that failed or were interrupted. */
  readonly deleteAttemptIds = new Set<string>();
  /** A lower bound of the tombstone's updatedAt, for each completed deletion. */
  readonly deletedAtMs = new Map<string, number>();
  /** The unique names of completed renames. */
  readonly storedNames = new Set<string>();
  /** Names that a user replaced, or that left the cloud without being read. */
  readonly dispensableNames = new Set<string>();
  /** Tombstones can have been lost, so deleted recordings may return. */
  wasCloudReset = false;

  countEvent(event: string, amount = 1): void {
    this.counts.set(event, (this.counts.get(event) ?? 0) + amount);
  }

  markNameDispensable(content: string): void {
    const recording: Recording = JSON.parse(content);
    this.dispensableNames.add(getTypedName(recording.name));
  }
}
