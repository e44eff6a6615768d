#include <doctest/doctest.h>

#include "session_fixture.h"

using namespace teyura;

namespace {

/// An engine that has used up its retries, on a driver that would now accept a start.
struct FailedFixture : SessionFixture {
  std::vector<int> retryDelaysMs;

  FailedFixture() {
    driver.refusesEngineStart = true;
    machine.start(true);
    while (driver.timerDelayMs) retryDelaysMs.push_back(fireTimer());
    driver.refusesEngineStart = false;
  }
};

}  // namespace

TEST_CASE_FIXTURE(SessionFixture, "a refused start is retried by the timer") {
  SUBCASE("activation refused") { driver.refusesActivation = true; }
  SUBCASE("engine refused") { driver.refusesEngineStart = true; }
  machine.start(true);
  REQUIRE(getRoute().engineState == EngineState::kStarting);
  driver.refusesActivation = driver.refusesEngineStart = false;
  fireTimer();
  CHECK(getRoute().engineState == EngineState::kRunning);
}

TEST_CASE_FIXTURE(FailedFixture, "retries back off and then fail") {
  CHECK(retryDelaysMs == std::vector{100, 200, 400, 800, 1600});
  CHECK(getRoute().engineState == EngineState::kFailed);
}

TEST_CASE_FIXTURE(FailedFixture, "each retry activates the session again") {
  CHECK(driver.activations.size() == SessionStateMachine::kMaxAttemptCount);
}

TEST_CASE_FIXTURE(FailedFixture, "the sample rate is 0 before the engine first runs") {
  CHECK(getRoute().sampleRate == 0);
}

TEST_CASE_FIXTURE(FailedFixture, "a failed engine starts again") {
  SUBCASE("by start") { machine.start(true); }
  SUBCASE("on foreground") { machine.handleForeground(); }
  SUBCASE("with a new input port") { plugInterface(); }
  SUBCASE("with a new output") { setOutput("headphones"); }
  SUBCASE("with a new buffer size") { machine.setBufferFrames(512); }
  CHECK(getRoute().engineState == EngineState::kRunning);
}

TEST_CASE_FIXTURE(FailedFixture,
                  "the route change that a failed attempt causes starts no new attempt") {
  machine.handleHardwareChange();
  CHECK(getRoute().engineState == EngineState::kFailed);
}

TEST_CASE_FIXTURE(InterfaceFixture,
                  "the route change that a rebuild causes starts no new rebuild") {
  machine.setInputSource("builtin");
  machine.handleHardwareChange();
  CHECK(driver.startCount == 2);
}

TEST_CASE_FIXTURE(SessionFixture, "an input that is routed late starts on its route change") {
  plugInterface();
  driver.afterInputSelection = [&] { driver.hardware.routedInputPortId = "mic"; };
  machine.start(true);
  driver.afterInputSelection = [] {};
  machine.handleHardwareChange();
  CHECK(driver.isEngineRunning());
}

TEST_CASE_FIXTURE(InterfaceFixture,
                  "an engine that each rebuild stops again fails instead of looping") {
  for (int iteration = 0; iteration < 100; ++iteration) {
    driver.stopEngine();
    driver.hardware.sampleRate = iteration % 2 == 0 ? 44100 : 48000;
    machine.handleHardwareChange();
    if (getRoute().engineState == EngineState::kStarting) fireTimer();
  }
  CHECK(driver.startCount == SessionStateMachine::kMaxAttemptCount);
  CHECK(getRoute().engineState == EngineState::kFailed);
}

TEST_CASE_FIXTURE(InterfaceFixture, "restarts between stable runs are immediate") {
  for (int iteration = 0; iteration < 20; ++iteration) {
    fireTimer();
    driver.stopEngine();
    machine.handleHardwareChange();
    REQUIRE(driver.isEngineRunning());
  }
}

TEST_CASE_FIXTURE(InterfaceFixture, "repeated reconnections do not use up the retries") {
  for (int iteration = 0; iteration < 20; ++iteration) {
    unplugInterface();
    plugInterface();
  }
  CHECK(getRoute().engineState == EngineState::kRunning);
}

TEST_CASE_FIXTURE(FailedFixture, "a channel count that an attempt changed starts no new attempt") {
  driver.hardware.inputPorts[0].channelCount = 2;
  machine.handleHardwareChange();
  CHECK(getRoute().engineState == EngineState::kFailed);
}
