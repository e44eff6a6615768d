#pragma once

#include <string>
#include <utility>
#include <vector>

#include "midi_router.h"

namespace teyura {

/// Messages as 0xSSAABB: status, first data byte, second data byte.
using Messages = std::vector<uint32_t>;

/// A router with a running instrument and the enabled sources "keys" and "pedal".
struct MidiFixture : MidiSink {
  MidiRouter router{*this};
  Messages instrumentMessages;
  std::vector<std::pair<std::string, MidiMessage>> controlChanges;
  int activityCount = 0;
  double timeMs = 0;

  MidiFixture() {
    router.setSourceEnabled("keys", true);
    router.setSourceEnabled("pedal", true);
    router.setInstrumentRunning(true);
  }

  void receiveMessages(const std::string& sourceId, Messages messages) {
    for (uint32_t& message : messages) message |= 0x20000000;
    router.handleWords(sourceId, messages, timeMs);
  }

  /// Receives `messages` as a test's setup, leaving `instrumentMessages` empty.
  void holdControls(const std::string& sourceId, Messages messages) {
    receiveMessages(sourceId, std::move(messages));
    instrumentMessages.clear();
  }

  void sendToInstrument(const MidiMessage& message) override {
    instrumentMessages.push_back(message.getStatusByte() << 16 | message.data1 << 8 |
                                 message.data2);
  }
  void reportControlChange(const std::string& sourceId, const MidiMessage& message) override {
    controlChanges.emplace_back(sourceId, message);
  }
  void reportActivity() override { ++activityCount; }
};

}  // namespace teyura
