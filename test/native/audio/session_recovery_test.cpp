#include <doctest/doctest.h>

#include "session_fixture.h"

using namespace teyura;

TEST_CASE_FIXTURE(InterfaceFixture, "an interruption stops the engine") {
  machine.handleInterruptionBegan();
  CHECK_FALSE(driver.isEngineRunning());
  CHECK(getRoute().engineState == EngineState::kInterrupted);
}

TEST_CASE_FIXTURE(InterfaceFixture, "the end of an interruption restores the same route") {
  machine.setInputSource("usb#2");
  const AudioRoute expectedRoute = getRoute();
  machine.handleInterruptionBegan();
  machine.handleInterruptionEnded();
  CHECK(getRoute() == expectedRoute);
  CHECK(driver.activations.size() == 2);
}

TEST_CASE_FIXTURE(InterfaceFixture, "repeated interruption notifications are reported once") {
  machine.handleInterruptionBegan();
  machine.handleInterruptionBegan();
  machine.handleInterruptionEnded();
  machine.handleInterruptionEnded();
  CHECK(driver.interruptions == std::vector{true, false});
}

TEST_CASE_FIXTURE(InterfaceFixture, "an interruption with no end is resumed") {
  machine.handleInterruptionBegan();
  SUBCASE("on foreground") { machine.handleForeground(); }
  SUBCASE("by start") { machine.start(true); }
  CHECK(driver.isEngineRunning());
  CHECK(driver.interruptions == std::vector{true, false});
}

TEST_CASE_FIXTURE(InterfaceFixture, "the foreground during a call leaves the engine interrupted") {
  machine.handleInterruptionBegan();
  driver.refusesActivation = true;
  machine.handleForeground();
  CHECK(getRoute().engineState == EngineState::kInterrupted);
}

TEST_CASE_FIXTURE(InterfaceFixture, "changes and timers do not start an interrupted engine") {
  machine.handleInterruptionBegan();
  setOutput("receiver");
  machine.setBufferFrames(128);
  fireTimer();
  CHECK_FALSE(driver.isEngineRunning());
}

TEST_CASE_FIXTURE(InterfaceFixture, "a setting made during an interruption applies after it") {
  machine.handleInterruptionBegan();
  machine.setBufferFrames(128);
  machine.handleInterruptionEnded();
  CHECK(getRoute().bufferFrames == 128);
}

TEST_CASE_FIXTURE(InterfaceFixture, "the foreground leaves a running engine alone") {
  machine.handleForeground();
  CHECK(driver.startCount == 1);
}

TEST_CASE_FIXTURE(InterfaceFixture,
                  "the foreground restarts an engine that stopped without a notification") {
  driver.stopEngine();
  machine.handleForeground();
  CHECK(driver.isEngineRunning());
}

TEST_CASE_FIXTURE(SessionFixture, "the route reports a buffer size granted during the start") {
  driver.duringEngineStart = [&] { driver.hardware.bufferFrames = 240; };
  machine.start(true);
  CHECK(getRoute().bufferFrames == 240);
}

TEST_CASE_FIXTURE(InterfaceFixture, "a new sample rate rebuilds the graph") {
  driver.hardware.sampleRate = 44100;
  machine.handleHardwareChange();
  CHECK(getGraph().sampleRate == 44100);
  CHECK(getRoute().sampleRate == 44100);
}

TEST_CASE_FIXTURE(InterfaceFixture,
                  "the route reports the granted buffer size without requesting again") {
  driver.hardware.bufferFrames = 1024;
  machine.handleHardwareChange();
  CHECK(getRoute().bufferFrames == 1024);
  CHECK(driver.activations.size() == 1);
}

TEST_CASE_FIXTURE(InterfaceFixture,
                  "a configuration change restarts the engine on the active session") {
  driver.stopEngine();
  machine.handleHardwareChange();
  CHECK(driver.isEngineRunning());
  CHECK(driver.activations.size() == 1);
}

TEST_CASE_FIXTURE(InterfaceFixture,
                  "a media services reset rebuilds the session and the same graph") {
  const GraphConfig expectedGraph = getGraph();
  machine.handleMediaServicesReset();
  CHECK(driver.activations.size() == 2);
  CHECK(driver.startCount == 2);
  CHECK(getGraph() == expectedGraph);
}

TEST_CASE_FIXTURE(InterfaceFixture, "a media services reset ends an interruption") {
  machine.handleInterruptionBegan();
  machine.handleMediaServicesReset();
  CHECK(driver.interruptions == std::vector{true, false});
}

TEST_CASE_FIXTURE(InterfaceFixture,
                  "a returning interface ends the interruption that its loss caused") {
  unplugInterface();
  machine.handleInterruptionBegan();
  plugInterface();
  CHECK(driver.isEngineRunning());
}

TEST_CASE_FIXTURE(InterfaceFixture, "a configuration change rebuilds an engine that still runs") {
  machine.handleEngineConfigurationChange();
  CHECK(driver.startCount == 2);
}
