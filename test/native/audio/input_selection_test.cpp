#include <doctest/doctest.h>

#include "session_fixture.h"

using namespace teyura;

TEST_CASE_FIXTURE(SessionFixture, "no event touches the session before start") {
  machine.setBufferFrames(128);
  machine.handleInterruptionBegan();
  machine.handleInterruptionEnded();
  machine.handleForeground();
  machine.handleMediaServicesReset();
  CHECK(driver.activations.empty());
  CHECK(driver.routes.empty());
}

TEST_CASE_FIXTURE(SessionFixture, "settings made before start apply to the first graph") {
  plugInterface();
  machine.setBufferFrames(128);
  machine.setInputSource("usb#2");
  machine.start(true);
  CHECK(getGraph() == GraphConfig{GraphSource::kLiveInput, "usb", 1, 48000});
  CHECK(getRoute().bufferFrames == 128);
  CHECK(driver.startCount == 1);
}

TEST_CASE_FIXTURE(InterfaceFixture, "a repeated start or setting changes nothing") {
  machine.start(true);
  machine.setInputSource("auto");
  machine.setBufferFrames(256);
  machine.setMonitoring(true);
  CHECK(driver.startCount == 1);
  CHECK(driver.routes.size() == 1);
}

TEST_CASE("a built-in microphone with several channels is one input") {
  CHECK(listInputs({{"mic", "Microphone", true, 3}}).size() == 1);
}

TEST_CASE_FIXTURE(SessionFixture, "auto uses the microphone when no interface was ever connected") {
  machine.start(true);
  CHECK(getRoute().activeInputId == "builtin");
  CHECK_FALSE(getRoute().isFallback);
}

TEST_CASE_FIXTURE(SessionFixture, "auto moves to the first channel of a new interface") {
  machine.start(true);
  plugInterface();
  CHECK(getRoute().activeInputId == "usb#1");
  CHECK(getGraph().portId == "usb");
}

TEST_CASE_FIXTURE(InterfaceFixture, "auto stays on its interface when a headset is plugged in") {
  setHardware({kMicrophone, kHeadset, kInterface}, "usb");
  CHECK(getRoute().activeInputId == "usb#1");
}

TEST_CASE_FIXTURE(InterfaceFixture, "auto prefers another interface to the microphone") {
  setHardware({kMicrophone, kHeadset}, "headset");
  CHECK(getRoute().activeInputId == "headset#1");
  CHECK_FALSE(getRoute().isFallback);
}

TEST_CASE_FIXTURE(SessionFixture,
                  "the chosen microphone is routed again after a plug moves the input") {
  machine.setInputSource("builtin");
  machine.start(true);
  plugInterface();
  CHECK(driver.hardware.routedInputPortId == "mic");
}

TEST_CASE_FIXTURE(InterfaceFixture, "a returning interface is selected again on the same channel") {
  machine.setInputSource("usb#2");
  unplugInterface();
  plugInterface();
  CHECK(getRoute().activeInputId == "usb#2");
  CHECK_FALSE(getRoute().isFallback);
  CHECK_FALSE(driver.isInputMuted);
}

TEST_CASE_FIXTURE(InterfaceFixture, "a channel that the interface lacks falls back") {
  machine.setInputSource("usb#3");
  CHECK(getRoute().isFallback);
}

TEST_CASE_FIXTURE(InterfaceFixture, "choosing the microphone ends a fallback") {
  unplugInterface();
  machine.setInputSource("builtin");
  CHECK_FALSE(getRoute().isFallback);
}

TEST_CASE_FIXTURE(InterfaceFixture, "losing every input leaves the engine running on silence") {
  setHardware({}, "speaker");
  CHECK(getGraph().source == GraphSource::kSilence);
  CHECK_FALSE(getRoute().activeInputId);
  CHECK_FALSE(getRoute().isFallback);
}

TEST_CASE_FIXTURE(SessionFixture,
                  "without permission the session plays back only and lists no input") {
  plugInterface();
  machine.start(false);
  CHECK_FALSE(driver.activations.at(0).allowsRecording);
  CHECK(getGraph().source == GraphSource::kSilence);
  CHECK(getRoute().inputs.empty());
}

TEST_CASE_FIXTURE(SessionFixture, "a second start applies a granted permission") {
  machine.start(false);
  machine.start(true);
  CHECK(driver.activations.back().allowsRecording);
  CHECK(getGraph().source == GraphSource::kLiveInput);
}

TEST_CASE_FIXTURE(SessionFixture, "the instrument plays without permission") {
  machine.start(false);
  machine.setInputSource("instrument");
  machine.setInstrumentLoaded(true);
  CHECK(getGraph().source == GraphSource::kInstrument);
}

TEST_CASE_FIXTURE(InterfaceFixture, "loading an instrument leaves a chosen live input running") {
  machine.setInstrumentLoaded(true);
  CHECK(getGraph().source == GraphSource::kLiveInput);
  CHECK(driver.startCount == 1);
}

TEST_CASE_FIXTURE(InterfaceFixture, "an emptied instrument slot is silence") {
  machine.setInputSource("instrument");
  machine.setInstrumentLoaded(true);
  machine.setInstrumentLoaded(false);
  CHECK(getGraph().source == GraphSource::kSilence);
  CHECK(getRoute().activeInputId == "instrument");
}

TEST_CASE_FIXTURE(InterfaceFixture, "monitoring off mutes the live input without a rebuild") {
  machine.setMonitoring(false);
  CHECK(driver.isInputMuted);
  CHECK(driver.startCount == 1);
}

TEST_CASE_FIXTURE(InterfaceFixture, "monitoring off does not mute the instrument") {
  machine.setMonitoring(false);
  machine.setInstrumentLoaded(true);
  machine.setInputSource("instrument");
  CHECK_FALSE(driver.isInputMuted);
}

TEST_CASE_FIXTURE(SessionFixture,
                  "a stored channel that its port lists only once routed is selected") {
  plugInterface();
  driver.afterInputSelection = [&] {
    if (driver.hardware.routedInputPortId == "usb") driver.hardware.inputPorts[1].channelCount = 4;
  };
  machine.setInputSource("usb#4");
  machine.start(true);
  CHECK(getRoute().activeInputId == "usb#4");
}

TEST_CASE_FIXTURE(InterfaceFixture, "the instrument plays outside the mode for unprocessed input") {
  machine.setInputSource("instrument");
  CHECK_FALSE(driver.activations.back().needsUnprocessedInput);
}

TEST_CASE_FIXTURE(InterfaceFixture, "a live input after the instrument is unprocessed again") {
  machine.setInputSource("instrument");
  machine.setInputSource("usb#1");
  CHECK(driver.activations.back().needsUnprocessedInput);
}
