#include "midi_router.h"

#include <algorithm>
#include <utility>

namespace teyura {

void MidiRouter::setSourceEnabled(const std::string& sourceId, bool isEnabled) {
  if (isEnabled) {
    enabledSources_.try_emplace(sourceId);
  } else {
    releaseSource(sourceId);
    enabledSources_.erase(sourceId);
  }
}

void MidiRouter::setInstrumentChannel(std::optional<int> channel) {
  if (channel == instrumentChannel_) return;
  instrumentChannel_ = channel;
  releaseAllSources();
}

void MidiRouter::setLearnedControllers(std::vector<LearnedController> controllers) {
  learnedControllers_ = std::move(controllers);
  // The press that teaches a pedal has reached the instrument, but its release will be withheld.
  for (auto& [sourceId, heldControls] : enabledSources_) {
    for (const MidiMessage& release : heldControls.listReleases()) {
      if (!isLearned(sourceId, release)) continue;
      heldControls.trackMessage(release);
      sendRelease(release);
    }
  }
}

void MidiRouter::setInstrumentRunning(bool isRunning) {
  isInstrumentRunning_ = isRunning;
  if (isRunning) {
    for (const MidiMessage& release : pendingReleases_) sink_.sendToInstrument(release);
    pendingReleases_.clear();
  } else {
    releaseAllSources();
  }
}

void MidiRouter::handleSourceDisconnected(const std::string& sourceId) { releaseSource(sourceId); }

void MidiRouter::handleWords(const std::string& sourceId, std::span<const uint32_t> words,
                             double timeMs) {
  const auto source = enabledSources_.find(sourceId);
  if (source == enabledSources_.end()) return;
  HeldControls& heldControls = source->second;

  while (const std::optional<MidiMessage> message = readNextMessage(words)) {
    if (isForInstrument(sourceId, *message)) {
      heldControls.trackMessage(*message);
      sink_.sendToInstrument(*message);
    }
    if (message->kind == MidiKind::kControlChange) sink_.reportControlChange(sourceId, *message);
    if (!lastActivityTimeMs_ || timeMs - *lastActivityTimeMs_ >= kActivityIntervalMs) {
      lastActivityTimeMs_ = timeMs;
      sink_.reportActivity();
    }
  }
}

bool MidiRouter::isForInstrument(const std::string& sourceId, const MidiMessage& message) const {
  if (!isInstrumentRunning_) return false;
  if (instrumentChannel_ && message.channel != *instrumentChannel_) return false;
  // Many foot controllers send a program change with each press, which would replace the patch.
  return message.kind != MidiKind::kProgramChange && !isLearned(sourceId, message);
}

bool MidiRouter::isLearned(const std::string& sourceId, const MidiMessage& message) const {
  return message.kind == MidiKind::kControlChange &&
         std::ranges::any_of(learnedControllers_, [&](const LearnedController& controller) {
           return controller.channel == message.channel && controller.cc == message.data1 &&
                  (!controller.sourceId || *controller.sourceId == sourceId);
         });
}

void MidiRouter::releaseSource(const std::string& sourceId) {
  const auto source = enabledSources_.find(sourceId);
  if (source == enabledSources_.end()) return;
  HeldControls releasedControls = std::exchange(source->second, {});
  // A key or pedal that another source also holds must stay down.
  for (const auto& [otherId, otherControls] : enabledSources_) {
    releasedControls.subtract(otherControls);
  }
  for (const MidiMessage& release : releasedControls.listReleases()) sendRelease(release);
}

void MidiRouter::releaseAllSources() {
  for (const auto& [sourceId, heldControls] : enabledSources_) releaseSource(sourceId);
}

void MidiRouter::sendRelease(const MidiMessage& release) {
  if (isInstrumentRunning_) {
    sink_.sendToInstrument(release);
  } else {
    pendingReleases_.push_back(release);
  }
}

}  // namespace teyura
