#include <doctest/doctest.h>

#include "format/RecordingCodec.h"
#include "tests/support/TestData.h"

namespace gatefold::test {
namespace {

std::vector<Recording> createRecordings(std::size_t recordingCount, std::size_t pointCount) {
  std::vector<Recording> recordings;
  for (std::size_t index = 0; index < recordingCount; ++index) {
    recordings.push_back(createHoldRecording(std::to_string(index), 0));
    recordings.back().gesture.points.resize(pointCount);
  }
  return recordings;
}

TEST_CASE("a valid recording survives a round trip") {
  Recording recording = createSweepRecording("id");
  SUBCASE("unassigned") {}
  SUBCASE("on the highest channel and note") {
    recording.assignment = {16, 127};
  }
  SUBCASE("in Free Hz") {
    recording.gesture.beatMode = BeatMode::freeHz;
  }
  SUBCASE("with no points") {
    recording.gesture.points.clear();
  }
  SUBCASE("with a name of 40 four-byte code points") {
    recording.name.clear();
    for (int index = 0; index < 40; ++index) recording.name += "🎛";
  }
  CHECK(decodeRecording(encodeRecording(recording)) == recording);
}

TEST_CASE("an invalid recording is refused") {
  Recording recording = createSweepRecording("id");
  std::vector<RecordingPoint>& points = recording.gesture.points;
  SUBCASE("empty id") {
    recording.id.clear();
  }
  SUBCASE("name of 41 code points") {
    recording.name = std::string(41, 'a');
  }
  SUBCASE("truncated UTF-8") {
    recording.name = "\xE2\x82";
  }
  SUBCASE("overlong UTF-8") {
    recording.name = "\xC0\x80";
  }
  SUBCASE("surrogate in UTF-8") {
    recording.name = "\xED\xA0\x80";
  }
  SUBCASE("channel 17") {
    recording.assignment = {17, 0};
  }
  SUBCASE("note 128") {
    recording.assignment = {1, 128};
  }
  SUBCASE("length of 0 beats") {
    recording.gesture = {0, BeatMode::beat, {}};
  }
  SUBCASE("length of 10 beats") {
    recording.gesture.lengthBeats = 10;
  }
  SUBCASE("length of 68 beats") {
    recording.gesture.lengthBeats = 68;
  }
  SUBCASE("unsorted points") {
    std::swap(points[1], points[2]);
  }
  SUBCASE("point after the end") {
    points[2].tBeats = 8.5;
  }
  SUBCASE("negative time") {
    points[0].tBeats = -1;
  }
  SUBCASE("x above 1") {
    points[0].x = 1.01;
  }
  SUBCASE("NaN y") {
    points[0].y = NAN;
  }
  SUBCASE("too many points") {
    points.assign(kMaxRecordingPoints + 1, {});
  }
  CHECK_FALSE(decodeRecording(encodeRecording(recording)));
}

TEST_CASE("the version 1 bank fixture decodes") {
  const Bank bank = decodeBank(readFixture("bank/version1.bin")).value();
  CHECK(bank.recordings == std::vector{createSweepRecording("sweep", {{10, 36}})});
  CHECK(bank.deletedIds == std::vector<std::string>{"deleted"});
}

TEST_CASE("empty input is an empty bank") {
  CHECK(decodeBank({}).value().recordings.empty());
}

TEST_CASE("a bank truncated at any byte is refused") {
  const Bytes bytes = encodeBank({createSweepRecording("sweep")}, {"deleted"});
  for (std::size_t size = 1; size < bytes.size(); ++size)
    REQUIRE_FALSE(decodeBank({bytes.data(), size}));
}

TEST_CASE("a bank at both limits is accepted") {
  CHECK(decodeBank(
      encodeBank(createRecordings(kMaxRecordingCount, kMaxBankPoints / kMaxRecordingCount))));
}

TEST_CASE("an invalid bank is refused") {
  Bytes bytes = encodeBank({createSweepRecording("sweep")});
  SUBCASE("wrong magic") {
    bytes[0] = 'X';
  }
  SUBCASE("unknown version") {
    bytes[4] = 2;
  }
  SUBCASE("count that exceeds the input") {
    bytes[11] = 0xFF;
  }
  SUBCASE("trailing byte") {
    bytes.push_back(0);
  }
  SUBCASE("duplicate id") {
    bytes = encodeBank({createSweepRecording("a"), createSweepRecording("a")});
  }
  SUBCASE("too many recordings") {
    bytes = encodeBank(createRecordings(kMaxRecordingCount + 1, 1));
  }
  SUBCASE("too many points") {
    bytes = encodeBank(createRecordings(21, kMaxRecordingPoints));
  }
  CHECK_FALSE(decodeBank(bytes));
}

}  // namespace
}  // namespace gatefold::test
