#pragma once

#include <cstdint>
#include <map>
#include <optional>
#include <span>
#include <string>
#include <vector>

#include "held_controls.h"
#include "midi_message.h"

namespace teyura {

struct LearnedController {
  /// Absent to match any source.
  std::optional<std::string> sourceId;
  /// 1 to 16.
  int channel = 1;
  int cc = 0;
};

/// Receives the router's output. No method may call back into the router.
class MidiSink {
 public:
  virtual ~MidiSink() = default;

  virtual void sendToInstrument(const MidiMessage& message) = 0;
  virtual void reportControlChange(const std::string& sourceId, const MidiMessage& message) = 0;
  virtual void reportActivity() = 0;
};

/// Distributes incoming MIDI between the hosted instrument and the app. Not thread-safe.
class MidiRouter {
 public:
  static constexpr double kActivityIntervalMs = 50;

  explicit MidiRouter(MidiSink& sink) : sink_(sink) {}

  /// A source is ignored until it is enabled, and stays enabled while it is disconnected.
  void setSourceEnabled(const std::string& sourceId, bool isEnabled);
  /// `channel` is 1 to 16, or absent for omni.
  void setInstrumentChannel(std::optional<int> channel);
  void setLearnedControllers(std::vector<LearnedController> controllers);
  /// An instrument that is not rendering receives nothing, since it would queue the messages and
  /// play them all at once later. What it held when it stopped is released when it resumes.
  void setInstrumentRunning(bool isRunning);

  void handleSourceDisconnected(const std::string& sourceId);
  /// `words` holds Universal MIDI Packets. `timeMs` is from a monotonic clock.
  void handleWords(const std::string& sourceId, std::span<const uint32_t> words, double timeMs);

 private:
  bool isForInstrument(const std::string& sourceId, const MidiMessage& message) const;
  bool isLearned(const std::string& sourceId, const MidiMessage& message) const;
  void releaseSource(const std::string& sourceId);
  void releaseAllSources();
  void sendRelease(const MidiMessage& release);

  MidiSink& sink_;
  std::map<std::string, HeldControls> enabledSources_;
  std::vector<LearnedController> learnedControllers_;
  std::optional<int> instrumentChannel_;
  bool isInstrumentRunning_ = false;
  std::vector<MidiMessage> pendingReleases_;
  std::optional<double> lastActivityTimeMs_;
};

}  // namespace teyura
