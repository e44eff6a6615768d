export const settings = {
  title: 'Settings',
  subtitle: 'Language, gestures and help',
  language: {
    label: 'Language',
    options: {system: 'System', ja: 'Japanese', en: 'English'},
  },
  smoothing: {label: 'Gesture smoothing', hint: 'Longer is steadier. Shorter follows you sooner.'},
  hand: {title: 'Camera mode'},
  camera: {label: 'Camera', options: {front: 'Front', back: 'Back'}},
  confidence: {
    label: 'Confidence threshold',
    hint: 'Lower it if your hand is missed. Raise it if values jump.',
  },
  handRange: {
    label: 'Hand range',
    hint: 'Fit it to your own hand.',
    value: '{{closed}}–{{open}}%',
    instructions:
      'Hold each pose in view and tap its button. The bar should go from empty to full.',
    capture: {closed: 'Set fist', open: 'Set open hand'},
    widen: 'Use full range',
    reset: 'Reset',
    saved: {closed: 'Fist saved.', open: 'Open hand saved.'},
    errors: {
      noHand: 'No hand to measure. Face your palm to the camera and try again.',
      rangeTooNarrow: 'Too close to the other pose. Close your fist tighter, or open wider.',
    },
  },
  tilt: {
    title: 'Motion mode',
    calibration: 'Tilt calibration',
    calibrate: 'Set current angle as center',
    automatic: 'Not set. Motion centers itself each time it starts.',
    calibrated: 'Centered at pitch {{pitch}}°, roll {{roll}}°',
  },
  deadZone: {label: 'Dead zone', hint: 'Tilt this close to center is ignored.'},
  about: {
    title: 'About',
    version: 'Version',
    privacy: 'Privacy',
    privacyStatement:
      'No data leaves this device. Teyura has no accounts or analytics, and never records the camera or your sound.',
  },
  guide: {
    label: 'Usage guide',
    hint: 'Opens in your browser',
    errors: {
      offline: 'Guide needs a connection',
      failed: 'The guide could not be opened. Try again.',
      noAddress: 'No guide address is set in this version.',
    },
  },
};
