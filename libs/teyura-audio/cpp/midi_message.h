#pragma once

#include <cstdint>
#include <optional>
#include <span>

namespace teyura {

enum class MidiKind : uint8_t {
  kNoteOff = 0x80,
  kNoteOn = 0x90,
  kPolyPressure = 0xa0,
  kControlChange = 0xb0,
  kProgramChange = 0xc0,
  kChannelPressure = 0xd0,
  kPitchBend = 0xe0,
};

/// A MIDI 1.0 channel voice message. Both data bytes are below 128.
struct MidiMessage {
  MidiKind kind;
  /// 1 to 16.
  uint8_t channel;
  uint8_t data1;
  uint8_t data2;

  uint8_t getStatusByte() const { return static_cast<uint8_t>(kind) | (channel - 1); }

  int getByteCount() const {
    return kind == MidiKind::kProgramChange || kind == MidiKind::kChannelPressure ? 2 : 3;
  }

  bool operator==(const MidiMessage&) const = default;
};

/// Advances `words`, a run of Universal MIDI Packets, past its next channel voice message and
/// returns that message. Skips packets of other types, malformed ones and a truncated last one.
std::optional<MidiMessage> readNextMessage(std::span<const uint32_t>& words);

}  // namespace teyura
