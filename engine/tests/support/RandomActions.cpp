#include "tests/support/RandomActions.h"

#include <cmath>

#include "tests/support/TestData.h"

namespace gatefold::test {
namespace {

// Small sets, so that random messages often match an assignment, a mapping or each other.
constexpr std::array kDeviceIds = {"keys", "pads"};
constexpr int kRecordingCount = 6;
constexpr int kLowestNote = 56;
constexpr int kHighestNote = 71;
constexpr int kHighestController = 7;

const char* drawDeviceId(RandomSource& random) {
  return kDeviceIds[random.drawInteger(0, kDeviceIds.size() - 1)];
}

int drawRecordingIndex(RandomSource& random) {
  return random.drawInteger(0, kRecordingCount - 1);
}

Recording drawRecording(RandomSource& random, int index) {
  Recording recording = {std::to_string(index), "Random", std::nullopt, {}};
  if (random.drawBool()) recording.assignment = {1, kLowestNote + index};
  Gesture& gesture = recording.gesture;
  gesture.lengthBeats = kBeatsPerRecordingBar * random.drawInteger(1, 3);
  gesture.beatMode = random.drawBool() ? BeatMode::beat : BeatMode::freeHz;
  for (double beats = random.drawBool(0.8) ? 0 : random.drawReal(0, 6);
       beats <= gesture.lengthBeats;) {
    gesture.points.push_back({beats, random.drawReal(), random.drawReal(), random.drawBool(0.8)});
    if (random.drawBool(0.8)) beats += random.drawReal(0, 0.7);
  }
  return recording;
}

std::vector<Recording> drawRecordings(RandomSource& random) {
  std::vector<Recording> recordings;
  for (int index = 0; index < kRecordingCount; ++index) {
    if (random.drawBool()) recordings.push_back(drawRecording(random, index));
  }
  return recordings;
}

HostState drawHostState(RandomSource& random) {
  HostState state;
  state.recordings = drawRecordings(random);
  state.selectedRecordingId = std::to_string(drawRecordingIndex(random));
  state.parameters[toIndex(ParameterId::latch)] = random.drawInteger(0, 1);
  state.isPlayOn = random.drawBool();
  if (random.drawBool()) state.latchedPoint = {random.drawReal(), random.drawReal()};
  if (random.drawBool()) state.playbackStartBeat = random.drawReal(-8, 100);
  return state;
}

void readAppState(Engine& engine) {
  engine.readStatus();
  engine.readParameters();
  engine.isPristine();
  engine.readMidiInputs();
  engine.readSelectedRecordingId();
  engine.readPlayingRecordingId();
  engine.readInstanceRecordings();
}

Bytes drawMidiBytes(RandomSource& random, int messageCount) {
  Bytes bytes;
  for (int index = 0; index < messageCount; ++index) {
    const MidiMessage message = drawMidiMessage(random);
    bytes.insert(bytes.end(), {message.status, message.data1, message.data2});
  }
  return bytes;
}

}  // namespace

ParameterChange drawParameterChange(RandomSource& random) {
  constexpr std::array<double, 4> kInvalidValues = {NAN, INFINITY, -1e30, 1e30};
  const ParameterInfo& info = kParameters[random.drawInteger(0, kParameterCount - 1)];
  if (random.drawBool(0.1))
    return {info.id, kInvalidValues[random.drawInteger(0, kInvalidValues.size() - 1)]};
  const double maximum = info.maximum == kMaxCcMapping ? kHighestController : info.maximum;
  return {info.id, random.drawReal(info.minimum, maximum)};
}

MidiMessage drawMidiMessage(RandomSource& random) {
  const auto drawByte = [&](int minimum, int maximum) {
    return static_cast<std::uint8_t>(random.drawInteger(minimum, maximum));
  };
  if (random.drawBool(0.4)) return {0x90, drawByte(kLowestNote, kHighestNote), drawByte(0, 127)};
  if (random.drawBool(0.7)) return {0x80, drawByte(kLowestNote, kHighestNote), 0};
  if (random.drawBool(0.5)) return {0xB0, drawByte(0, kHighestController), drawByte(0, 127)};
  if (random.drawBool(0.2)) return {0xB0, drawByte(120, 123), 0};
  return {drawByte(0xF0, 0xFF), drawByte(0, 127), drawByte(0, 127)};
}

std::uint32_t toUmpWord(MidiMessage message) {
  const std::uint32_t type = message.isSystemMessage() ? 1 : 2;
  return type << 28 | message.status << 16 | message.data1 << 8 | message.data2;
}

void discardTakes(Engine& engine) {
  for (const Take& take : decodeTakeList(engine.readTakes())) engine.removeTake(take.id);
}

void performTouchAction(Engine& engine, RandomSource& random) {
  const double x = random.drawBool(0.01) ? NAN : random.drawReal(-0.05, 1.05);
  const double y = random.drawReal(-0.05, 1.05);
  engine.sendTouch(x, y, random.drawBool(0.6));
  engine.readStatus();
}

void performAppAction(Engine& engine, RandomSource& random) {
  if (random.drawBool()) {
    const ParameterChange change = drawParameterChange(random);
    engine.setParameter(change.id, change.value);
    return;
  }
  const int index = drawRecordingIndex(random);
  const std::string id = std::to_string(index);
  const char* const deviceId = drawDeviceId(random);
  runRandomAction(
      random, [&] { engine.setRecording(random.drawBool(0.7)); }, [&] { engine.keepLastPhrase(); },
      [&] { discardTakes(engine); }, [&] { engine.selectRecording(id); },
      [&] { engine.recallRecording(id); },
      [&] { engine.loadRecording(encodeRecording(drawRecording(random, index))); },
      [&] { engine.releaseInstanceRecording(id); }, [&] { engine.removeRecording(id); },
      [&] { engine.setMidiInputEnabled(deviceId, random.drawBool(0.8)); },
      [&] { engine.setLearnMode(static_cast<LearnMode>(random.drawInteger(0, 2))); },
      [&] { engine.setDemoLoopEnabled(random.drawBool(0.05)); },
      [&] { engine.tapTempo(random.drawReal(0, 2)); }, [&] { engine.setDownbeat(); },
      [&] { engine.nudgeClock(random.drawReal(-0.05, 0.05)); },
      [&] { engine.handleWindowClosed(); }, [&] { readAppState(engine); });
}

void performMidiAction(Engine& engine, RandomSource& random, double timeSeconds) {
  // Ports are numbered from 0, and the engine ignores one that is not connected.
  const int port = random.drawInteger(0, kDeviceIds.size());
  if (random.drawBool(0.1)) {
    engine.connectMidiDevice(drawDeviceId(random));
  } else if (random.drawBool(0.02)) {
    engine.disconnectMidiDevice(port);
  } else if (random.drawBool()) {
    engine.receiveMidiWords(port, std::array{toUmpWord(drawMidiMessage(random))}, timeSeconds);
  } else {
    const int messageCount = random.drawBool(0.005) ? random.drawInteger(100, 5000) : 1;
    engine.receiveMidiBytes(port, drawMidiBytes(random, messageCount), timeSeconds);
  }
  engine.receiveMidiBytes(0, Bytes{MidiMessage::kClock}, timeSeconds);
}

bool performStateAction(Engine& engine, RandomSource& random) {
  if (random.drawBool(0.2)) return engine.restoreState(encodeHostState(drawHostState(random)));
  if (random.drawBool()) return engine.restoreState(engine.saveState());
  const std::string deletedId = std::to_string(drawRecordingIndex(random));
  return engine.setBank(encodeBank(drawRecordings(random), {deletedId}));
}

void releaseAllSources(Engine& engine) {
  Bytes noteOffs = {0x80};
  for (std::uint8_t note = 0; note < 128; ++note) noteOffs.insert(noteOffs.end(), {note, 0});

  engine.sendTouch(0, 0, false);
  for (const char* const deviceId : kDeviceIds)
    engine.receiveMidiBytes(engine.connectMidiDevice(deviceId), noteOffs, 0);
  // Queued MIDI may switch these parameters on, so it is applied first.
  engine.beginBlock({}, nullptr);
  engine.applyMidiBytes(0, noteOffs);
  engine.endBlock();
  for (const ParameterId id :
       {ParameterId::engage, ParameterId::latch, ParameterId::play, ParameterId::releaseOnGrid}) {
    engine.setParameter(id, 0);
  }
  engine.setRecording(false);
}

}  // namespace gatefold::test
