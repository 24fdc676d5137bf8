#pragma once

#include "midi/MidiQueue.h"
#include "recording/Player.h"

namespace gatefold {

// Gives channel messages their meaning: recall, highlight notes, learned CCs and panic.
// Audio thread.
class MidiRouter {
 public:
  MidiRouter(const Clock& clock, const Settings& settings, PadSources& sources, Player& player,
             ParameterStore& parameters)
      : clock_(clock),
        settings_(settings),
        sources_(sources),
        player_(player),
        parameters_(parameters) {}

  void routeEvent(const MidiEvent& event);
  // Releases the notes and the Engage CC that `port` holds, or that any port holds.
  void releasePort(std::optional<int> port);

 private:
  // A CC that works both from a momentary button and from one that toggles by itself.
  class SwitchControl {
   public:
    // Returns the new state. A press flips it, and the release of a long press turns it off.
    bool applyValue(bool isPressed, bool isOn, double seconds);

   private:
    std::optional<double> pressSeconds_;
  };

  void routeNoteOn(NoteKey key, int velocity);
  void routeControlChange(int port, int channel, int controller, int value);
  void releaseHeldControls(const NoteFilter& filter);

  const Clock& clock_;
  const Settings& settings_;
  PadSources& sources_;
  Player& player_;
  ParameterStore& parameters_;
  SwitchControl playSwitch_;
  SwitchControl latchSwitch_;
  // The port, channel and controller of the CC that holds Engage.
  std::optional<NoteKey> engageKey_;
};

}  // namespace gatefold
