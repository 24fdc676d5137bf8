#pragma once

#include <algorithm>
#include <array>
#include <optional>

#include "control/PadPoint.h"

namespace gatefold {

struct NoteKey {
  int port = 0;
  int channel = 0;
  int note = 0;
};

// Matches the notes that equal it in each field that it has.
struct NoteFilter {
  std::optional<int> port{};
  std::optional<int> channel{};
  std::optional<int> note{};

  bool matchesKey(const NoteKey& key) const {
    return port.value_or(key.port) == key.port && channel.value_or(key.channel) == key.channel &&
           note.value_or(key.note) == key.note;
  }
};

// The highlight notes that are down, oldest first.
class HeldNotes {
 public:
  // Replaces a held note with the same key. If full, forgets the oldest.
  void addNote(NoteKey key, double x, double y) {
    removeNotes({key.port, key.channel, key.note});
    if (count_ == kCapacity) {
      std::copy(notes_.begin() + 1, notes_.end(), notes_.begin());
      --count_;
    }
    notes_[count_++] = {key, x, y};
  }

  // Returns true if the newest note was among those removed.
  bool removeNotes(const NoteFilter& filter) {
    const auto isMatch = [&](const Note& note) { return filter.matchesKey(note.key); };
    const bool isNewestRemoved = count_ > 0 && isMatch(notes_[count_ - 1]);
    count_ = static_cast<int>(std::remove_if(notes_.begin(), notes_.begin() + count_, isMatch) -
                              notes_.begin());
    return isNewestRemoved;
  }

  std::optional<PadPoint> getNewestPoint() const {
    if (count_ == 0) return std::nullopt;
    return PadPoint{notes_[count_ - 1].x, notes_[count_ - 1].y, PadSource::note};
  }

 private:
  static constexpr int kCapacity = 128;

  struct Note {
    NoteKey key;
    double x = 0;
    double y = 0;
  };

  std::array<Note, kCapacity> notes_;
  int count_ = 0;
};

}  // namespace gatefold
