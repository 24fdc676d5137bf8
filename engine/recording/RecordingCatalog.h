#pragma once

#include <string_view>

#include "recording/RecordingTable.h"

namespace gatefold {

// Merges the library's bank with the copies restored from host state, and publishes the result to
// the audio thread. One thread at a time, other than the audio thread.
class RecordingCatalog {
 public:
  explicit RecordingCatalog(PlayerChannel& channel) : channel_(channel) {}

  // The methods that Engine forwards are documented there.
  void setBank(Bank bank);
  void loadRecording(Recording recording);
  void selectRecording(std::string_view id);
  void releaseRestoredCopy(std::string_view id);
  void removeRecording(std::string_view id);
  void restoreState(std::vector<Recording> copies, std::string_view selectedId,
                    const PerformanceState& state);

  // Returns an empty string for an unknown handle.
  std::string findId(RecordingHandle handle) const;
  std::vector<Recording> getRestoredCopies() const;
  // The selected and the assigned recordings, with the assignments that they have in this instance.
  std::vector<Recording> getRecordingsToSave() const;
  const PerformanceState& getRestoredState() const { return restoredState_; }

 private:
  using RecordingPointer = std::shared_ptr<const Recording>;

  struct Entry {
    RecordingHandle handle = kNoRecording;
    RecordingPointer libraryVersion;
    bool isInBank = false;
    RecordingPointer restoredCopy;
    // The pair that fires it in this instance. `publishTable` derives it.
    std::optional<MidiAssignment> assignment;

    const RecordingPointer& getContent() const {
      return restoredCopy ? restoredCopy : libraryVersion;
    }
    Recording toRecording() const;
  };

  Entry& findOrAddEntry(std::string_view id);
  void eraseEntry(std::string_view id);
  void applyLibraryChange(Entry& entry, const Recording& recording);
  void pruneEntries();
  void publishTable();

  PlayerChannel& channel_;
  std::map<std::string, Entry, std::less<>> entries_;
  RecordingHandle lastHandle_ = kNoRecording;
  RecordingHandle lastLoadedHandle_ = kNoRecording;
  // The latest bank's; absent until the first bank.
  std::optional<std::vector<std::string>> deletedIds_;
  PerformanceState restoredState_;
  std::vector<std::unique_ptr<RecordingTable>> tables_;
  std::uint64_t lastSequenceNumber_ = 0;
};

}  // namespace gatefold
