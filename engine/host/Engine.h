#pragma once

#include <cstdint>
#include <functional>
#include <memory>
#include <span>
#include <string>
#include <string_view>
#include <vector>

#include "control/HostPosition.h"
#include "control/Parameters.h"
#include "control/Status.h"
#include "dsp/AudioBlock.h"
#include "midi/LearnMode.h"
#include "midi/MidiMessage.h"

namespace gatefold {

// The stage of a user gesture on a parameter, for host automation recording.
enum class GesturePhase : std::uint8_t { begin, change, end };

// One instance of the effect: the only class that shells and bindings call.
//
// The methods under "Audio thread" belong to one thread at a time and never allocate, free or
// lock. All others may be called from any other thread, whether or not audio runs; those marked
// lock-free may be called from the audio thread too. Byte layouts are in docs/formats.md.
class Engine {
 public:
  using ParameterListener = std::function<void(ParameterId, double value, GesturePhase)>;
  using NoteListener = std::function<void(const std::string& deviceId, MidiMessage)>;

  // A new engine is prepared for stereo at 48 kHz.
  Engine();
  ~Engine();

  // --- Lifecycle ---

  // Allocates for a format; must not overlap rendering. Settings, the latched point, playback and
  // takes are kept. Returns false, changing nothing, outside 8 to 192 kHz and 1 to 2 channels.
  bool prepare(double sampleRate, int channelCount);
  // Forgets buffered audio and held notes at the next block. Lock-free.
  void reset();
  // Fades to the input while the clock and the cycle keep running. Lock-free.
  void setBypassed(bool isBypassed);
  bool isBypassed() const;

  // --- Audio thread ---

  // Starts a block of any length and applies queued events. `host` is null in standalone. A block
  // of 0 frames applies events without advancing time.
  void beginBlock(const AudioBlock& block, const HostPosition* host);
  // Each of these renders up to `frameOffset`, clamped to the rest of the block, then applies the
  // host's event.
  void applyMidiBytes(std::int64_t frameOffset, std::span<const std::uint8_t> bytes);
  void applyMidiWords(std::int64_t frameOffset, std::span<const std::uint32_t> umpWords);
  void applyParameter(std::int64_t frameOffset, std::uint64_t address, double value);
  // Renders the rest of the block and publishes the status.
  void endBlock();

  // --- Host parameters and state ---

  // Sets a parameter without notifying the listener. Ignores unknown addresses, and calls made
  // from within the listener, which are echoes. Lock-free.
  void setHostParameter(std::uint64_t address, double value);
  // Returns 0 for an unknown address. Lock-free.
  double getHostParameter(std::uint64_t address) const;
  // `listener` receives the app's changes to automatable parameters, and touches as X, Y and
  // Engage, on the thread that made them.
  void setParameterListener(ParameterListener listener);
  std::vector<std::uint8_t> saveState();
  // Returns false, changing nothing, if `state` is damaged or of an unknown version.
  bool restoreState(std::span<const std::uint8_t> state);
  // Lifts the finger and cancels Learn.
  void handleWindowClosed();

  // --- Standalone devices ---

  // Returns the port for the calls below. A device seen for the first time is enabled.
  int connectMidiDevice(std::string_view deviceId);
  // Releases the notes that the device holds.
  void disconnectMidiDevice(int port);
  // Accepts any split of the byte stream. `timeSeconds` is the arrival time on any monotonic clock.
  void receiveMidiBytes(int port, std::span<const std::uint8_t> bytes, double timeSeconds);
  void receiveMidiWords(int port, std::span<const std::uint32_t> umpWords, double timeSeconds);
  // Audio thread, before `beginBlock`: the present time on the clock of `timeSeconds`. It places
  // MIDI clock messages between block boundaries.
  void setBlockTime(double timeSeconds);
  // `listener` receives note-ons and note-offs of enabled devices, on the receiving thread.
  void setNoteListener(NoteListener listener);
  // Fades the device input to silence, to prevent acoustic feedback. Lock-free.
  void setInputMuted(bool isMuted);

  // --- App: src/services/engine/effectEngine.ts documents these ---

  void sendTouch(double x, double y, bool isDown);
  Status readStatus();

  // Clamps `value` to the parameter's range and ignores NaN and infinities.
  void setParameter(ParameterId id, double value);
  ParameterValues readParameters() const;
  bool isPristine();
  void setMidiInputEnabled(std::string_view deviceId, bool isEnabled);
  std::vector<std::uint8_t> readMidiInputs();

  void setRecording(bool isOn);
  bool keepLastPhrase();
  std::vector<std::uint8_t> readTakes();
  void removeTake(std::uint32_t takeId);

  // An empty `id` clears the selection. The recording may be loaded later.
  void selectRecording(std::string_view id);
  void recallRecording(std::string_view id);
  std::string readSelectedRecordingId();
  std::string readPlayingRecordingId();

  // Empty `bank` is an empty bank. The first bank is the baseline; the difference between a later
  // bank and its predecessor is a library change, which overrides restored copies.
  bool setBank(std::span<const std::uint8_t> bank);
  bool loadRecording(std::span<const std::uint8_t> recording);
  std::vector<std::uint8_t> readInstanceRecordings();
  void releaseInstanceRecording(std::string_view id);
  void removeRecording(std::string_view id);

  void setLearnMode(LearnMode mode);
  void setDemoLoopEnabled(bool isEnabled);
  void tapTempo(double timeSeconds);
  void setDownbeat();
  void nudgeClock(double offsetSeconds);

 private:
  struct Components;
  std::unique_ptr<Components> components_;
};

}  // namespace gatefold
