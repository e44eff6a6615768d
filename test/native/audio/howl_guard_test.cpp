#include <doctest/doctest.h>

#include <random>

#include "session_fixture.h"

using namespace teyura;

TEST_CASE_FIXTURE(SessionFixture,
                  "the microphone into the speaker is muted before the engine starts") {
  machine.start(true);
  CHECK(driver.wasMutedAtStart);
  CHECK(getRoute().howlGuard == HowlGuardReason::kSpeaker);
}

TEST_CASE_FIXTURE(SessionFixture, "the microphone into headphones is heard") {
  machine.start(true);
  setOutput("headphones");
  CHECK_FALSE(driver.isInputMuted);
  CHECK_FALSE(getRoute().howlGuard);
}

TEST_CASE_FIXTURE(SessionFixture, "pulling the headphones mutes an engine that keeps running") {
  setOutput("headphones");
  machine.start(true);
  setOutput("speaker");
  CHECK(driver.isInputMuted);
  CHECK(driver.startCount == 1);
}

TEST_CASE_FIXTURE(InterfaceFixture, "an interface into the speaker is heard") {
  setOutput("speaker");
  CHECK_FALSE(driver.isInputMuted);
}

TEST_CASE_FIXTURE(InterfaceFixture, "a fallback is muted before the engine starts, on any output") {
  setHardware({kMicrophone}, "line");
  CHECK(driver.wasMutedAtStart);
  CHECK(getRoute().howlGuard == HowlGuardReason::kFallback);
}

TEST_CASE_FIXTURE(SessionFixture, "a stored interface that is absent at launch is a fallback") {
  setOutput("line");
  machine.setInputSource("usb#1");
  machine.start(true);
  CHECK(driver.wasMutedAtStart);
  CHECK(getRoute().isFallback);
}

TEST_CASE_FIXTURE(SessionFixture, "a request for any interface is a fallback when there is none") {
  setOutput("line");
  machine.setInputSource("interface");
  machine.start(true);
  CHECK(driver.wasMutedAtStart);
  CHECK(getRoute().isFallback);
}

TEST_CASE_FIXTURE(InterfaceFixture, "a request for any interface takes its first channel") {
  machine.setInputSource("interface");
  CHECK(getRoute().activeInputId == "usb#1");
}

TEST_CASE_FIXTURE(InterfaceFixture, "the guard sees an output that selecting the input changed") {
  driver.afterInputSelection = [&] {
    driver.hardware.outputPortId = "speaker";
    driver.hardware.isOutputBuiltIn = true;
  };
  machine.setInputSource("builtin");
  CHECK(driver.wasMutedAtStart);
}

TEST_CASE_FIXTURE(SessionFixture,
                  "the engine does not start while the microphone replaces the interface") {
  plugInterface();
  driver.afterInputSelection = [&] { driver.hardware.routedInputPortId = "mic"; };
  machine.start(true);
  CHECK(driver.startCount == 0);
}

TEST_CASE_FIXTURE(SessionFixture, "an override unmutes the microphone") {
  machine.start(true);
  machine.overrideHowlGuard();
  CHECK_FALSE(driver.isInputMuted);
  CHECK_FALSE(getRoute().howlGuard);
}

TEST_CASE_FIXTURE(SessionFixture, "an override survives a rebuild on the same hardware") {
  machine.start(true);
  machine.overrideHowlGuard();
  machine.setBufferFrames(512);
  CHECK_FALSE(driver.isInputMuted);
}

TEST_CASE_FIXTURE(SessionFixture, "an override ends when the output changes") {
  machine.start(true);
  machine.overrideHowlGuard();
  setOutput("headphones");
  setOutput("speaker");
  CHECK(driver.isInputMuted);
}

TEST_CASE_FIXTURE(InterfaceFixture, "an override does not carry over to the next fallback") {
  setHardware({kMicrophone}, "line");
  machine.overrideHowlGuard();
  setHardware({kMicrophone, kInterface}, "line");
  setHardware({kMicrophone}, "line");
  CHECK(driver.wasMutedAtStart);
}

TEST_CASE_FIXTURE(SessionFixture,
                  "an override does not apply to a change that is not yet reported") {
  setOutput("headphones");
  machine.start(true);
  driver.hardware.isOutputBuiltIn = true;
  machine.overrideHowlGuard();
  CHECK(driver.isInputMuted);
}

TEST_CASE_FIXTURE(SessionFixture, "the guard gives no reason while monitoring is off") {
  machine.setMonitoring(false);
  machine.start(true);
  CHECK_FALSE(getRoute().howlGuard);
}

TEST_CASE_FIXTURE(SessionFixture,
                  "no sequence of events without an override lets the microphone howl") {
  std::mt19937 generator(1);
  const auto generateBoolean = [&] { return generator() % 2 == 0; };
  const std::vector<std::string> inputIds{"auto", "builtin", "instrument", "usb#2", "unknown"};
  const std::vector<std::function<void()>> events{
      [&] { machine.start(generator() % 8 != 0); },
      [&] { machine.setInputSource(inputIds[generator() % inputIds.size()]); },
      [&] { machine.setMonitoring(generateBoolean()); },
      [&] { machine.setInstrumentLoaded(generateBoolean()); },
      [&] { machine.setBufferFrames(generateBoolean() ? 128 : 512); },
      [&] { machine.handleInterruptionBegan(); },
      [&] { machine.handleInterruptionEnded(); },
      [&] { machine.handleForeground(); },
      [&] { machine.handleEngineConfigurationChange(); },
      [&] { machine.handleMediaServicesReset(); },
      [&] { plugInterface(); },
      [&] { unplugInterface(); },
      [&] { setOutput(generateBoolean() ? "speaker" : "line"); },
      [&] { driver.refusesEngineStart = generator() % 4 == 0; },
      [&] { driver.refusesActivation = generator() % 4 == 0; },
      [&] {
        if (driver.timerDelayMs) fireTimer();
      },
  };

  int guardedStepCount = 0;
  for (int step = 0; step < 20000; ++step) {
    events[generator() % events.size()]();
    const bool isMicrophoneLive = driver.graph && getGraph().source == GraphSource::kLiveInput &&
                                  driver.hardware.routedInputPortId == "mic";
    if (isMicrophoneLive && (driver.hardware.isOutputBuiltIn || getRoute().isFallback)) {
      REQUIRE(driver.isInputMuted);
      ++guardedStepCount;
    }
  }
  CHECK(guardedStepCount > 1000);
}

TEST_CASE_FIXTURE(InterfaceFixture,
                  "a safe route change removes the platform's precautionary mute") {
  driver.setInputMuted(true);
  machine.handleHardwareChange();
  CHECK_FALSE(driver.isInputMuted);
}
