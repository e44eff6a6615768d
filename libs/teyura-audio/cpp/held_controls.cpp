#include "held_controls.h"

namespace teyura {
namespace {

constexpr uint8_t kSustainController = 64;
constexpr uint8_t kSostenutoController = 66;
constexpr uint8_t kBendCenterMsb = 0x40;

}  // namespace

void HeldControls::trackMessage(const MidiMessage& message) {
  ChannelState& state = channels_[message.channel - 1];
  switch (message.kind) {
    case MidiKind::kNoteOn:
      state.notes[message.data1] = message.data2 > 0;
      break;
    case MidiKind::kNoteOff:
      state.notes[message.data1] = false;
      break;
    case MidiKind::kControlChange:
      // Any value above 0 counts, because a half-pressed pedal sustains on some instruments.
      if (message.data1 == kSustainController || message.data1 == kSostenutoController) {
        state.pedals[message.data1] = message.data2 > 0;
      }
      break;
    case MidiKind::kPitchBend:
      state.isBent = message.data1 != 0 || message.data2 != kBendCenterMsb;
      break;
    default:
      break;
  }
}

void HeldControls::subtract(const HeldControls& other) {
  for (size_t index = 0; index < channels_.size(); ++index) {
    channels_[index].notes &= ~other.channels_[index].notes;
    channels_[index].pedals &= ~other.channels_[index].pedals;
    if (other.channels_[index].isBent) channels_[index].isBent = false;
  }
}

std::vector<MidiMessage> HeldControls::listReleases() const {
  std::vector<MidiMessage> releases;
  for (uint8_t channel = 1; channel <= channels_.size(); ++channel) {
    const ChannelState& state = channels_[channel - 1];
    for (uint8_t note = 0; note < 128; ++note) {
      if (state.notes[note]) releases.push_back({MidiKind::kNoteOff, channel, note, 0});
    }
    for (const uint8_t pedal : {kSustainController, kSostenutoController}) {
      if (state.pedals[pedal]) releases.push_back({MidiKind::kControlChange, channel, pedal, 0});
    }
    if (state.isBent) releases.push_back({MidiKind::kPitchBend, channel, 0, kBendCenterMsb});
  }
  return releases;
}

}  // namespace teyura
