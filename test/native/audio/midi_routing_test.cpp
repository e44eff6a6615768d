#include <doctest/doctest.h>

#include "midi_fixture.h"

using namespace teyura;

TEST_CASE_FIXTURE(MidiFixture,
                  "notes, sustain, bend, aftertouch and unlearned CCs reach the instrument") {
  const Messages messages{0x903c64, 0xb0407f, 0xe01050, 0xd02000, 0xa03c10, 0xb00140, 0x803c00};
  receiveMessages("keys", messages);
  CHECK(instrumentMessages == messages);
}

TEST_CASE_FIXTURE(MidiFixture, "a program change counts as activity only") {
  receiveMessages("keys", {0xc00500});
  CHECK(instrumentMessages.empty());
  CHECK(activityCount == 1);
}

TEST_CASE_FIXTURE(MidiFixture, "a source that is not enabled is ignored") {
  router.setSourceEnabled("keys", false);
  receiveMessages("keys", {0xb00140});
  receiveMessages("unknown", {0xb00140});
  CHECK(instrumentMessages.empty());
  CHECK(controlChanges.empty());
  CHECK(activityCount == 0);
}

TEST_CASE_FIXTURE(MidiFixture, "a source stays enabled across a reconnection") {
  router.handleSourceDisconnected("keys");
  receiveMessages("keys", {0xb00140});
  CHECK(controlChanges.size() == 1);
}

TEST_CASE_FIXTURE(MidiFixture, "a flood of clock and active sensing is ignored") {
  for (const uint32_t word : {0x10f80000, 0x10fe0000}) {
    router.handleWords("keys", std::vector<uint32_t>(10000, word), timeMs);
  }
  CHECK(instrumentMessages.empty());
  CHECK(activityCount == 0);
}

TEST_CASE_FIXTURE(MidiFixture, "the instrument receives every channel by default") {
  receiveMessages("keys", {0x903c64, 0x9f3c64});
  CHECK(instrumentMessages == Messages{0x903c64, 0x9f3c64});
}

TEST_CASE_FIXTURE(MidiFixture, "the instrument receives only its chosen channel") {
  router.setInstrumentChannel(16);
  receiveMessages("keys", {0x903c64, 0x9f3c64});
  CHECK(instrumentMessages == Messages{0x9f3c64});
}

TEST_CASE_FIXTURE(MidiFixture, "every control change is reported") {
  SUBCASE("unlearned") { router.setLearnedControllers({}); }
  SUBCASE("learned") { router.setLearnedControllers({{"keys", 3, 7}}); }
  SUBCASE("outside the instrument channel") { router.setInstrumentChannel(1); }
  SUBCASE("with no instrument") { router.setInstrumentRunning(false); }
  receiveMessages("keys", {0xb20763});
  REQUIRE(controlChanges.size() == 1);
  CHECK(controlChanges[0].first == "keys");
  CHECK(controlChanges[0].second == MidiMessage{MidiKind::kControlChange, 3, 7, 99});
}

TEST_CASE_FIXTURE(MidiFixture, "a learned controller is withheld from the instrument") {
  SUBCASE("for its source") { router.setLearnedControllers({{"keys", 1, 7}}); }
  SUBCASE("for any source") { router.setLearnedControllers({{std::nullopt, 1, 7}}); }
  receiveMessages("keys", {0xb00740});
  CHECK(instrumentMessages.empty());
}

TEST_CASE_FIXTURE(MidiFixture,
                  "a learned controller withholds no other source, channel, number or kind") {
  router.setLearnedControllers({{"keys", 1, 7}});
  receiveMessages("pedal", {0xb00740});
  receiveMessages("keys", {0xb10740, 0xb00840, 0x900740});
  CHECK(instrumentMessages.size() == 4);
}

TEST_CASE_FIXTURE(MidiFixture, "an instrument that is not running receives nothing") {
  router.setInstrumentRunning(false);
  receiveMessages("keys", {0x903c64});
  router.setInstrumentRunning(true);
  CHECK(instrumentMessages.empty());
}

TEST_CASE_FIXTURE(MidiFixture,
                  "3000 messages in a second limit the activity reports but no control change") {
  for (uint32_t index = 0; index < 3000; ++index) {
    timeMs = index / 3.0;
    receiveMessages("keys", {0xb00700 | index % 128});
  }
  CHECK(activityCount == 20);
  CHECK(controlChanges.size() == 3000);
}
