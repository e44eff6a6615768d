#pragma once

#include <array>
#include <bitset>
#include <vector>

#include "midi_message.h"

namespace teyura {

/// The keys, pedals and pitch wheels that one source has moved away from rest.
class HeldControls {
 public:
  void trackMessage(const MidiMessage& message);
  /// Forgets each control that `other` also holds.
  void subtract(const HeldControls& other);
  /// Returns the messages that put every held control back at rest.
  std::vector<MidiMessage> listReleases() const;

 private:
  struct ChannelState {
    std::bitset<128> notes;
    /// Indexed by controller number.
    std::bitset<128> pedals;
    bool isBent = false;
  };

  std::array<ChannelState, 16> channels_;
};

}  // namespace teyura
