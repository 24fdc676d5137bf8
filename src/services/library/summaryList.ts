import type {RecordingSummary} from '../../types/recording';
import type {SyncBadge} from '../sync/syncBadge';
import type {IndexEntry} from './indexEntry';

interface Row {
  versionId: string;
  summary: RecordingSummary;
}

function isListedBefore(
  first: RecordingSummary,
  second: RecordingSummary,
): boolean {
  return first.createdAt === second.createdAt
    ? first.id < second.id
    : first.createdAt > second.createdAt;
}

/** Summaries, newest first. An update neither sorts nor recreates the other rows. */
export class SummaryList {
  private readonly rowsById = new Map<string, Row>();
  private readonly sortedSummaries: RecordingSummary[] = [];
  private snapshot: readonly RecordingSummary[] | null = null;

  /** Returns the same array until a row changes. */
  getSummaries(): readonly RecordingSummary[] {
    this.snapshot ??= this.sortedSummaries.slice();
    return this.snapshot;
  }

  setRow(entry: IndexEntry, badge: SyncBadge): void {
    const row = this.rowsById.get(entry.id);
    if (
      row?.versionId === entry.versionId &&
      row.summary.syncState === badge.syncState &&
      row.summary.syncError === badge.syncError
    ) {
      return;
    }
    this.removeRow(entry.id);
    const summary = {...entry.summary, ...badge};
    this.rowsById.set(entry.id, {versionId: entry.versionId, summary});
    this.sortedSummaries.splice(this.findSortedIndex(summary), 0, summary);
    this.snapshot = null;
  }

  removeRow(id: string): void {
    const row = this.rowsById.get(id);
    if (row) {
      this.rowsById.delete(id);
      this.sortedSummaries.splice(this.findSortedIndex(row.summary), 1);
      this.snapshot = null;
    }
  }

  /** Binary search for the index at which `summary` is, or would be inserted. */
  private findSortedIndex(summary: RecordingSummary): number {
    let low = 0;
    let high = this.sortedSummaries.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (isListedBefore(this.sortedSummaries[middle], summary)) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    return low;
  }
}
