#include "midi_message.h"

#include <algorithm>
#include <cstddef>

namespace teyura {
namespace {

constexpr uint32_t kMidi1ChannelVoiceType = 0x2;

// The Universal MIDI Packet format fixes a length for all 16 message types, reserved ones included.
constexpr size_t kWordCountByType[16] = {1, 1, 1, 2, 2, 4, 1, 1, 2, 2, 2, 3, 3, 4, 4, 4};

std::optional<MidiMessage> parseChannelVoiceWord(uint32_t word) {
  const auto status = static_cast<uint8_t>(word >> 16);
  if (status < 0x80 || status >= 0xf0) return std::nullopt;

  MidiMessage message{
      .kind = static_cast<MidiKind>(status & 0xf0),
      .channel = static_cast<uint8_t>((status & 0x0f) + 1),
      .data1 = static_cast<uint8_t>(word >> 8),
      .data2 = static_cast<uint8_t>(word),
  };
  if (message.getByteCount() == 2) message.data2 = 0;
  if (message.data1 > 127 || message.data2 > 127) return std::nullopt;
  return message;
}

}  // namespace

std::optional<MidiMessage> readNextMessage(std::span<const uint32_t>& words) {
  while (!words.empty()) {
    const uint32_t firstWord = words.front();
    const uint32_t type = firstWord >> 28;
    words = words.subspan(std::min(kWordCountByType[type], words.size()));
    if (type != kMidi1ChannelVoiceType) continue;
    if (const auto message = parseChannelVoiceWord(firstWord)) return message;
  }
  return std::nullopt;
}

}  // namespace teyura
