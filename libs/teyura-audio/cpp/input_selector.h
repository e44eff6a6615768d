#pragma once

#include <optional>
#include <string>
#include <vector>

#include "audio_driver.h"

namespace teyura {

struct InputSelection {
  bool isInstrument = false;
  /// Absent when the instrument is chosen or no input is available.
  std::optional<AudioInput> liveInput;
  bool isFallback = false;
};

/// Lists the built-in microphone once, and each channel of every other port.
std::vector<AudioInput> listInputs(const std::vector<InputPort>& ports);

/// Resolves the stored input id against the inputs that are connected.
class InputSelector {
 public:
  /// Returns false if `inputId` is already the requested input.
  bool requestInput(const std::string& inputId);
  /// Empty unless the request names a port and a channel.
  std::string getRequestedPortId() const;
  InputSelection selectInput(const std::vector<AudioInput>& inputs);

 private:
  std::string requestedId_ = kAutomaticInputId;
  /// The first interface input that the automatic choice used. Its absence is a fallback.
  std::optional<std::string> automaticInputId_;
};

}  // namespace teyura
