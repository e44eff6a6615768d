#include <doctest/doctest.h>

#include "midi_fixture.h"

using namespace teyura;

TEST_CASE_FIXTURE(MidiFixture, "held notes, pedals and bend are released") {
  holdControls("keys", {0x903c64, 0xb0407f, 0xb0427f, 0xe0007f, 0x9f7f01});
  SUBCASE("when the source disconnects") { router.handleSourceDisconnected("keys"); }
  SUBCASE("when the source is disabled") { router.setSourceEnabled("keys", false); }
  SUBCASE("when the channel changes") { router.setInstrumentChannel(2); }
  CHECK(instrumentMessages == Messages{0x803c00, 0xb04000, 0xb04200, 0xe00040, 0x8f7f00});
}

TEST_CASE_FIXTURE(MidiFixture, "controls that are back at rest are not released") {
  SUBCASE("note off") { holdControls("keys", {0x903c64, 0x803c40}); }
  SUBCASE("note on with velocity 0") { holdControls("keys", {0x903c64, 0x903c00}); }
  SUBCASE("sustain") { holdControls("keys", {0xb0407f, 0xb04000}); }
  SUBCASE("bend") { holdControls("keys", {0xe0007f, 0xe00040}); }
  router.handleSourceDisconnected("keys");
  CHECK(instrumentMessages.empty());
}

TEST_CASE_FIXTURE(MidiFixture, "repeating a setting releases nothing") {
  holdControls("keys", {0x903c64});
  router.setSourceEnabled("keys", true);
  router.setInstrumentChannel(std::nullopt);
  router.setInstrumentRunning(true);
  CHECK(instrumentMessages.empty());
}

TEST_CASE_FIXTURE(MidiFixture, "enabling a source twice keeps track of its notes") {
  holdControls("keys", {0x903c64});
  router.setSourceEnabled("keys", true);
  router.handleSourceDisconnected("keys");
  CHECK(instrumentMessages == Messages{0x803c00});
}

TEST_CASE_FIXTURE(MidiFixture, "controls that another source holds stay down") {
  holdControls("keys", {0x903c64, 0x903e64, 0xb0407f});
  holdControls("pedal", {0x903c64, 0x904064, 0xb0407f});
  router.handleSourceDisconnected("keys");
  CHECK(instrumentMessages == Messages{0x803e00});
}

TEST_CASE_FIXTURE(MidiFixture, "a channel change releases a note that two sources hold") {
  holdControls("keys", {0x903c64});
  holdControls("pedal", {0x903c64});
  router.setInstrumentChannel(2);
  CHECK(instrumentMessages == Messages{0x803c00});
}

TEST_CASE_FIXTURE(MidiFixture,
                  "learning a held sustain pedal releases it once and keeps the notes") {
  holdControls("keys", {0x904064, 0xb0407f});
  router.setLearnedControllers({{"keys", 1, 64}});
  router.setLearnedControllers({{"keys", 1, 64}});
  CHECK(instrumentMessages == Messages{0xb04000});
}

TEST_CASE_FIXTURE(MidiFixture, "learning the sustain pedal of another source releases nothing") {
  holdControls("keys", {0xb0407f});
  router.setLearnedControllers({{"pedal", 1, 64}});
  CHECK(instrumentMessages.empty());
}

TEST_CASE_FIXTURE(MidiFixture,
                  "a note held when the instrument stopped is released when it resumes") {
  holdControls("keys", {0x903c64});
  router.setInstrumentRunning(false);
  REQUIRE(instrumentMessages.empty());
  router.setInstrumentRunning(true);
  CHECK(instrumentMessages == Messages{0x803c00});
}
