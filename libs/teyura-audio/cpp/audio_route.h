#pragma once

#include <optional>
#include <string>
#include <vector>

// These types and ids mirror src/types/audio.ts, which documents their fields.
namespace teyura {

inline constexpr char kAutomaticInputId[] = "auto";
inline constexpr char kAnyInterfaceInputId[] = "interface";
inline constexpr char kBuiltInInputId[] = "builtin";
inline constexpr char kInstrumentInputId[] = "instrument";

struct AudioInput {
  std::string id;
  std::string portId;
  std::string portName;
  bool isBuiltIn = false;
  /// Counted from 1.
  int channel = 1;

  bool operator==(const AudioInput&) const = default;
};

enum class EngineState { kStarting, kRunning, kInterrupted, kFailed };

enum class HowlGuardReason { kSpeaker, kFallback };

struct AudioRoute {
  EngineState engineState = EngineState::kStarting;
  std::vector<AudioInput> inputs;
  std::optional<std::string> activeInputId;
  bool isFallback = false;
  std::optional<HowlGuardReason> howlGuard;
  int sampleRate = 0;
  int bufferFrames = 0;

  bool operator==(const AudioRoute&) const = default;
};

/// Returns the JSON of the TypeScript type `AudioRoute`.
std::string serializeRoute(const AudioRoute& route);

}  // namespace teyura
