#include "recording/RecordingCatalog.h"

#include <algorithm>
#include <set>

namespace gatefold {
namespace {

std::shared_ptr<const Recording> copyWithAssignment(Recording recording,
                                                    std::optional<MidiAssignment> assignment) {
  recording.assignment = assignment;
  return std::make_shared<const Recording>(std::move(recording));
}

}  // namespace

Recording RecordingCatalog::Entry::toRecording() const {
  Recording recording = *getContent();
  recording.assignment = assignment;
  return recording;
}

void RecordingCatalog::setBank(Bank bank) {
  const bool isLibraryChange = deletedIds_.has_value();
  std::set<RecordingHandle> bankHandles;
  for (Recording& recording : bank.recordings) {
    Entry& entry = findOrAddEntry(recording.id);
    bankHandles.insert(entry.handle);
    if (entry.isInBank && *entry.libraryVersion == recording) continue;
    if (isLibraryChange) applyLibraryChange(entry, recording);
    entry.libraryVersion = std::make_shared<const Recording>(std::move(recording));
    entry.isInBank = true;
  }
  for (auto& [id, entry] : entries_) {
    const bool wasUnassigned = entry.isInBank && !bankHandles.contains(entry.handle);
    if (!wasUnassigned) continue;
    entry.isInBank = false;
    entry.restoredCopy.reset();
  }
  for (const std::string& id : bank.deletedIds) {
    const bool isNewDeletion =
        isLibraryChange && std::count(deletedIds_->begin(), deletedIds_->end(), id) == 0;
    if (isNewDeletion) eraseEntry(id);
  }
  deletedIds_ = std::move(bank.deletedIds);
  publishTable();
}

void RecordingCatalog::applyLibraryChange(Entry& entry, const Recording& recording) {
  const bool isSameAssignment =
      entry.isInBank && entry.libraryVersion->assignment == recording.assignment;
  if (isSameAssignment) {
    if (entry.restoredCopy) {
      entry.restoredCopy = copyWithAssignment(recording, entry.restoredCopy->assignment);
    }
    return;
  }
  entry.restoredCopy.reset();
  for (auto& [id, other] : entries_) {
    if (other.restoredCopy && other.restoredCopy->assignment == recording.assignment) {
      other.restoredCopy = copyWithAssignment(*other.restoredCopy, std::nullopt);
    }
  }
}

void RecordingCatalog::loadRecording(Recording recording) {
  Entry& entry = findOrAddEntry(recording.id);
  lastLoadedHandle_ = entry.handle;
  if (entry.isInBank) return;
  entry.libraryVersion = std::make_shared<const Recording>(std::move(recording));
  publishTable();
}

void RecordingCatalog::selectRecording(std::string_view id) {
  channel_.selectHandle(id.empty() ? kNoRecording : findOrAddEntry(id).handle);
}

void RecordingCatalog::releaseRestoredCopy(std::string_view id) {
  Entry& entry = findOrAddEntry(id);
  if (!entry.libraryVersion) entry.libraryVersion = entry.restoredCopy;
  entry.restoredCopy.reset();
  publishTable();
}

void RecordingCatalog::removeRecording(std::string_view id) {
  eraseEntry(id);
  publishTable();
}

void RecordingCatalog::restoreState(std::vector<Recording> copies, std::string_view selectedId,
                                    const PerformanceState& state) {
  for (auto& [id, entry] : entries_) entry.restoredCopy.reset();
  for (Recording& copy : copies) {
    Entry& entry = findOrAddEntry(copy.id);
    entry.restoredCopy = std::make_shared<const Recording>(std::move(copy));
  }
  restoredState_ = state;
  selectRecording(selectedId);
  publishTable();
}

std::string RecordingCatalog::findId(RecordingHandle handle) const {
  for (const auto& [id, entry] : entries_) {
    if (entry.handle == handle) return id;
  }
  return {};
}

std::vector<Recording> RecordingCatalog::getRestoredCopies() const {
  std::vector<Recording> copies;
  for (const auto& [id, entry] : entries_) {
    if (entry.restoredCopy) copies.push_back(entry.toRecording());
  }
  return copies;
}

std::vector<Recording> RecordingCatalog::getRecordingsToSave() const {
  const RecordingHandle selectedHandle = channel_.selectedHandle;
  std::vector<Recording> recordings;
  std::size_t assignedPointCount = 0;
  std::size_t assignedCount = 0;
  // Copies and bank together can pass the limits of host state. Copies go first, since whatever is
  // left out of the bank is still in the library.
  for (const bool isCopyPass : {true, false}) {
    for (const auto& [id, entry] : entries_) {
      if (!entry.getContent() || (entry.restoredCopy != nullptr) != isCopyPass) continue;
      const std::size_t pointCount = entry.getContent()->gesture.points.size();
      const bool isWithinLimits =
          assignedPointCount + pointCount <= kMaxBankPoints && assignedCount < kMaxRecordingCount;
      if (entry.handle == selectedHandle) {
        recordings.push_back(entry.toRecording());
      } else if (entry.assignment && isWithinLimits) {
        recordings.push_back(entry.toRecording());
        assignedPointCount += pointCount;
        ++assignedCount;
      }
    }
  }
  return recordings;
}

RecordingCatalog::Entry& RecordingCatalog::findOrAddEntry(std::string_view id) {
  Entry& entry = entries_[std::string(id)];
  if (entry.handle == kNoRecording) entry.handle = ++lastHandle_;
  return entry;
}

void RecordingCatalog::eraseEntry(std::string_view id) {
  const auto entry = entries_.find(id);
  if (entry == entries_.end()) return;
  if (channel_.selectedHandle == entry->second.handle) channel_.selectHandle(kNoRecording);
  entries_.erase(entry);
}

void RecordingCatalog::pruneEntries() {
  std::erase_if(entries_, [this](const auto& idAndEntry) {
    const Entry& entry = idAndEntry.second;
    return !entry.isInBank && !entry.restoredCopy && entry.handle != lastLoadedHandle_ &&
           entry.handle != channel_.selectedHandle && entry.handle != channel_.playingHandle;
  });
}

void RecordingCatalog::publishTable() {
  pruneEntries();
  auto table = std::make_unique<RecordingTable>();
  table->sequenceNumber = ++lastSequenceNumber_;
  table->restoredState = restoredState_;
  const auto assignIfFree = [&table](Entry& entry,
                                     const std::optional<MidiAssignment>& assignment) {
    if (entry.assignment || !assignment) return;
    RecordingHandle& owner = table->handlesByAssignment[getAssignmentIndex(*assignment)];
    if (owner != kNoRecording) return;
    owner = entry.handle;
    entry.assignment = assignment;
  };
  for (auto& [id, entry] : entries_) {
    if (entry.getContent()) table->recordings.emplace(entry.handle, entry.getContent());
    entry.assignment.reset();
    if (entry.restoredCopy) assignIfFree(entry, entry.restoredCopy->assignment);
  }
  for (auto& [id, entry] : entries_) {
    if (entry.isInBank) assignIfFree(entry, entry.libraryVersion->assignment);
  }

  const RecordingTable* const unreadTable = channel_.pendingTable.putValue(table.get());
  std::erase_if(tables_, [&](const std::unique_ptr<RecordingTable>& oldTable) {
    return oldTable.get() == unreadTable ||
           oldTable->sequenceNumber < channel_.activeTableSequenceNumber;
  });
  tables_.push_back(std::move(table));
  ++channel_.recordingsRevision;
}

}  // namespace gatefold
