#include <doctest/doctest.h>

#include "tests/support/TestHost.h"

namespace gatefold::test {
namespace {

const Recording kProjectCopy = createHoldRecording("project", kQuarterZone, {{10, 36}});
const Recording kSameNoteRecording = createHoldRecording("sameNote", kEighthZone, {{10, 36}});
const Recording kFreeNoteRecording = createHoldRecording("freeNote", kSixteenthZone, {{10, 37}});

struct BankHost : PreparedHost {
  void restoreProject() {
    HostState state;
    state.recordings = {kProjectCopy};
    REQUIRE(engine.restoreState(encodeHostState(state)));
  }
  // Sends `note` on channel 10, and returns the id that is playing a bar later.
  std::string recallNote(std::uint8_t note) {
    sendHostMidi({0x99, note, 100, note, 0});
    renderBeats(4.1);
    return engine.readPlayingRecordingId();
  }
};

TEST_CASE_FIXTURE(BankHost, "a new instance recalls from the bank with no window") {
  engine.setBank(encodeBank({kFreeNoteRecording}));
  CHECK(recallNote(37) == "freeNote");
}

TEST_CASE_FIXTURE(BankHost, "receiving the bank leaves an instance pristine") {
  engine.setBank(encodeBank({kFreeNoteRecording}));
  renderBeats(1);
  CHECK(engine.isPristine());
}

TEST_CASE_FIXTURE(BankHost, "a damaged bank is refused and the previous one is kept") {
  engine.setBank(encodeBank({kFreeNoteRecording}));
  CHECK_FALSE(engine.setBank(Bytes{1, 2, 3}));
  CHECK(recallNote(37) == "freeNote");
}

TEST_CASE_FIXTURE(BankHost, "assigned recordings are recalled on a device with no library") {
  Engine original;
  original.setBank(encodeBank({kFreeNoteRecording}));
  engine.setBank({});
  engine.restoreState(original.saveState());
  CHECK(recallNote(37) == "freeNote");
}

TEST_CASE_FIXTURE(BankHost, "a restored copy keeps its note and the library fills the others") {
  const Bytes bank = encodeBank({kSameNoteRecording, kFreeNoteRecording});
  SUBCASE("when the bank arrives first") {
    engine.setBank(bank);
    restoreProject();
  }
  SUBCASE("when the state arrives first") {
    restoreProject();
    engine.setBank(bank);
  }
  SUBCASE("when a window passes the same bank again") {
    engine.setBank(bank);
    restoreProject();
    engine.setBank(bank);
  }
  CHECK(recallNote(36) == "project");
  CHECK(recallNote(37) == "freeNote");
}

TEST_CASE_FIXTURE(BankHost, "a restored copy takes precedence over the library's version of it") {
  const Recording libraryVersion = createHoldRecording("project", kSixteenthZone, {{10, 36}});
  engine.setBank(encodeBank({libraryVersion}));
  restoreProject();
  engine.loadRecording(encodeRecording(libraryVersion));
  recallNote(36);
  CHECK(engine.readStatus().divisionIndex == kQuarterZone);
}

TEST_CASE_FIXTURE(BankHost,
                  "an assignment made while the instance is open takes a restored copy's note") {
  engine.setBank({});
  restoreProject();
  engine.setBank(encodeBank({kSameNoteRecording}));
  CHECK(recallNote(36) == "sameNote");
  CHECK_FALSE(decodeRecordingList(engine.readInstanceRecordings()).at(0).assignment);
}

TEST_CASE_FIXTURE(BankHost,
                  "a deletion made while the instance is open removes the restored copy") {
  engine.setBank(encodeBank({kProjectCopy}));
  restoreProject();
  engine.setBank(encodeBank({}, {"project"}));
  CHECK(recallNote(36).empty());
}

TEST_CASE_FIXTURE(BankHost, "a deletion made before the instance opened keeps the restored copy") {
  engine.setBank(encodeBank({}, {"project"}));
  restoreProject();
  engine.setBank(encodeBank({kFreeNoteRecording}, {"project"}));
  CHECK(recallNote(36) == "project");
}

TEST_CASE_FIXTURE(BankHost, "removing the playing recording stops it and clears the selection") {
  restoreProject();
  REQUIRE(recallNote(36) == "project");
  engine.removeRecording("project");
  renderBlock(1);
  CHECK_FALSE(engine.readStatus().isEngaged);
  CHECK(engine.readSelectedRecordingId().empty());
}

}  // namespace
}  // namespace gatefold::test
