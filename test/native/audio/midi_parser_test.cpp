#include <doctest/doctest.h>

#include <vector>

#include "midi_message.h"

using namespace teyura;

namespace {

std::vector<MidiMessage> parseWords(const std::vector<uint32_t>& packetWords) {
  std::span<const uint32_t> words(packetWords);
  std::vector<MidiMessage> messages;
  while (const auto message = readNextMessage(words)) messages.push_back(*message);
  return messages;
}

}  // namespace

TEST_CASE("each message of a packet is parsed, with channels counted from 1") {
  CHECK(parseWords({0x20903c64, 0x20bf0701}) ==
        std::vector<MidiMessage>{{MidiKind::kNoteOn, 1, 60, 100},
                                 {MidiKind::kControlChange, 16, 7, 1}});
}

TEST_CASE("a message of any group is parsed") { CHECK(parseWords({0x2f903c64}).size() == 1); }

TEST_CASE("the payload of a multi-word packet is skipped") {
  constexpr uint32_t kPayload = 0x20903c64;
  std::vector<uint32_t> words;
  SUBCASE("system exclusive") { words = {0x30160000, kPayload}; }
  SUBCASE("MIDI 2.0 channel voice") { words = {0x40903c00, kPayload}; }
  SUBCASE("reserved three-word type") { words = {0xb0000000, kPayload, kPayload}; }
  SUBCASE("stream") { words = {0xf0000000, kPayload, kPayload, kPayload}; }
  words.push_back(0x20b00701);
  CHECK(parseWords(words) == std::vector<MidiMessage>{{MidiKind::kControlChange, 1, 7, 1}});
}

TEST_CASE("a truncated packet is ignored") { CHECK(parseWords({0x50000000, 0x20903c64}).empty()); }

TEST_CASE("a status byte that is not a channel status is ignored") {
  CHECK(parseWords({0x20703c64, 0x20f23c64}).empty());
}

TEST_CASE("a data byte above 127 is ignored") {
  CHECK(parseWords({0x20908064, 0x20b007ff}).empty());
}

TEST_CASE("the unused byte of a two-byte message is cleared") {
  CHECK(parseWords({0x20d040ff}) ==
        std::vector<MidiMessage>{{MidiKind::kChannelPressure, 1, 64, 0}});
}
