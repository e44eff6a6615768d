#include "input_selector.h"

namespace teyura {
namespace {

constexpr char kChannelSeparator = '#';

std::optional<AudioInput> findInput(const std::vector<AudioInput>& inputs, const std::string& id) {
  for (const AudioInput& input : inputs) {
    if (input.id == id) return input;
  }
  return std::nullopt;
}

std::optional<AudioInput> findFirstInterfaceInput(const std::vector<AudioInput>& inputs) {
  for (const AudioInput& input : inputs) {
    if (!input.isBuiltIn) return input;
  }
  return std::nullopt;
}

}  // namespace

std::vector<AudioInput> listInputs(const std::vector<InputPort>& ports) {
  std::vector<AudioInput> inputs;
  for (const InputPort& port : ports) {
    const int channelCount = port.isBuiltIn ? 1 : port.channelCount;
    for (int channel = 1; channel <= channelCount; ++channel) {
      inputs.push_back({
          .id = port.isBuiltIn ? kBuiltInInputId
                               : port.id + kChannelSeparator + std::to_string(channel),
          .portId = port.id,
          .portName = port.name,
          .isBuiltIn = port.isBuiltIn,
          .channel = channel,
      });
    }
  }
  return inputs;
}

bool InputSelector::requestInput(const std::string& inputId) {
  if (inputId == requestedId_) return false;
  requestedId_ = inputId;
  automaticInputId_.reset();
  return true;
}

std::string InputSelector::getRequestedPortId() const {
  const size_t separatorIndex = requestedId_.rfind(kChannelSeparator);
  return separatorIndex == std::string::npos ? "" : requestedId_.substr(0, separatorIndex);
}

InputSelection InputSelector::selectInput(const std::vector<AudioInput>& inputs) {
  InputSelection selection;
  if (requestedId_ == kInstrumentInputId) {
    selection.isInstrument = true;
    return selection;
  }

  if (requestedId_ == kAutomaticInputId || requestedId_ == kAnyInterfaceInputId) {
    const std::optional<AudioInput> firstInterfaceInput = findFirstInterfaceInput(inputs);
    if (!automaticInputId_ && firstInterfaceInput) automaticInputId_ = firstInterfaceInput->id;
    if (automaticInputId_) selection.liveInput = findInput(inputs, *automaticInputId_);
    if (!selection.liveInput) selection.liveInput = firstInterfaceInput;
  } else {
    selection.liveInput = findInput(inputs, requestedId_);
  }

  if (!selection.liveInput) {
    selection.liveInput = findInput(inputs, kBuiltInInputId);
    const bool isFirstChoice = requestedId_ == kAutomaticInputId && !automaticInputId_;
    selection.isFallback = selection.liveInput.has_value() && !isFirstChoice;
  }
  return selection;
}

}  // namespace teyura
