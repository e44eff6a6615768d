export const perform = {
  title: 'Perform',
  effect: 'Effect',
  controlMode: 'Control mode',
  bypass: 'Bypass',
  hold: 'Hold',
  preset: {
    none: 'Unsaved sound',
    changed: 'Edited',
    save: 'Save as preset',
    name: 'Preset name',
    placeholder: 'e.g. Wah lead',
    errors: {empty: 'Enter a name.', tooLong: 'Use {{max}} characters or fewer.'},
  },
  readout: {unassigned: 'Not assigned', assign: 'Tap to assign', hint: 'Opens the parameters'},
  meters: {
    input: {label: 'IN', name: 'Input level'},
    output: {label: 'OUT', name: 'Output level'},
    zones: {silent: 'no signal', normal: 'good', high: 'high', peak: 'at the limit'},
  },
  off: {
    title: 'Gestures are off',
    hint: 'Choose Camera or Motion to play the effect, or tap a value to set it.',
    cameraOnlyHint: 'Choose Camera to play the effect, or tap a value to set it.',
  },
  camera: {
    preview: 'Camera preview',
    starting: 'Starting the camera…',
    handLost: 'Hand not detected',
    denied: {
      title: 'Camera access is off',
      hint: 'Allow it to play by hand. Nothing is recorded. Motion works without it.',
    },
    failed: {
      title: 'The camera could not start',
      hint: 'Another app may be using it. Motion works without it.',
    },
  },
  tilt: {
    bubble: 'Tilt from center',
    center: 'Center',
    centerHint: 'Sets the current angle as center',
    waiting: 'Hold still…',
    unavailable: {
      title: 'No motion sensor',
      note: 'No motion sensor: Motion is unavailable',
      hint: 'Motion mode is unavailable because no tilt can be read here.',
    },
  },
  banners: {
    actions: {
      resume: 'Resume',
      listen: 'Listen anyway',
      openSources: 'Sources',
      monitor: 'Turn on',
    },
    failed: {title: 'Audio could not start', message: 'Check your connections.'},
    interrupted: {title: 'Audio interrupted', message: 'A call or another app is using it.'},
    microphoneDenied: {
      title: 'Microphone access is off',
      message: 'Allow it, or play an instrument.',
    },
    noInput: {title: 'No input', message: 'Plug in, or choose an instrument.'},
    instrumentEmpty: {title: 'No instrument loaded', message: 'Choose one, or another input.'},
    instrumentLoadFailed: {
      title: 'Instrument could not be loaded',
      message: 'Try again, or choose another.',
    },
    instrumentUnavailable: {title: 'Instrument unavailable', message: 'It is no longer installed.'},
    instrumentCrashed: {title: 'The instrument stopped', message: 'Load it again to keep playing.'},
    fallbackMuted: {
      title: 'Interface disconnected',
      message: 'The built-in mic is muted to prevent feedback.',
    },
    fallback: {title: 'Interface disconnected', message: 'Using the built-in microphone.'},
    speakerMuted: {
      title: 'Microphone muted',
      message: 'The speaker would feed back. Use headphones.',
    },
    monitoringOff: {title: 'Monitoring is off', message: 'Your input is not heard.'},
  },
};
