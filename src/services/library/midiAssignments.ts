import {MAX_BANK_POINTS, MAX_RECORDING_COUNT} from '../../types/recording';
import type {IndexEntry} from './indexEntry';
import {compareVersionKeys} from './recordingVersion';

export interface AssignmentGroups {
  /** The bank's recordings, newest first. */
  active: IndexEntry[];
  /** A newer recording has the same note and channel. */
  duplicate: IndexEntry[];
  /** Past the bank's limits, which assignments from several devices can exceed. */
  overLimit: IndexEntry[];
}

export function groupAssignments(
  assignedEntries: Iterable<IndexEntry>,
): AssignmentGroups {
  const groups: AssignmentGroups = {active: [], duplicate: [], overLimit: []};
  const usedPairs = new Set<string>();
  let pointCount = 0;
  for (const entry of Array.from(assignedEntries).sort(compareVersionKeys)) {
    const pair = `${entry.summary.midiChannel}:${entry.summary.midiNote}`;
    if (usedPairs.has(pair)) {
      groups.duplicate.push(entry);
    } else if (
      pointCount + entry.pointCount > MAX_BANK_POINTS ||
      groups.active.length === MAX_RECORDING_COUNT
    ) {
      groups.overLimit.push(entry);
    } else {
      groups.active.push(entry);
      pointCount += entry.pointCount;
    }
    usedPairs.add(pair);
  }
  return groups;
}
