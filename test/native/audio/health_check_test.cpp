#include <doctest/doctest.h>

#include "session_fixture.h"

using namespace teyura;

namespace {

/// A running engine that has passed several health checks.
struct CheckedFixture : InterfaceFixture {
  CheckedFixture() {
    for (int iteration = 0; iteration < 5; ++iteration) fireTimer();
  }
};

}  // namespace

TEST_CASE_FIXTURE(CheckedFixture, "health checks neither rebuild nor report an unchanged engine") {
  CHECK(driver.startCount == 1);
  CHECK(driver.routes.size() == 1);
}

TEST_CASE_FIXTURE(CheckedFixture, "a health check restarts an engine that stopped unreported") {
  driver.stopEngine();
  fireTimer();
  CHECK(driver.isEngineRunning());
}

TEST_CASE_FIXTURE(CheckedFixture, "a health check mutes an unreported fallback") {
  driver.setInputPorts({kMicrophone});
  fireTimer();
  CHECK(driver.isInputMuted);
  CHECK(getRoute().howlGuard == HowlGuardReason::kFallback);
}

TEST_CASE_FIXTURE(CheckedFixture, "a health check reports a buffer size that was granted late") {
  driver.hardware.bufferFrames = 512;
  fireTimer();
  CHECK(getRoute().bufferFrames == 512);
}

TEST_CASE_FIXTURE(CheckedFixture, "an engine that stops before every health check fails") {
  for (int iteration = 0; iteration < 100 && driver.timerDelayMs; ++iteration) {
    driver.stopEngine();
    fireTimer();
  }
  CHECK(getRoute().engineState == EngineState::kFailed);
}
