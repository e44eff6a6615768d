export const panel = {
  back: 'Back',
  cameraUnavailable: 'Host apps don’t let plug-ins use the camera.',
  tiltOff: {title: 'Tilt is off', hint: 'Choose Motion to play by tilting.'},
  tiltUnavailable: {title: 'No motion sensor', hint: 'This device or host gives no tilt.'},
  mappings: 'Tilt mappings',
  unmappedHint: 'Choose Pitch or Roll to play it by tilt.',
  presets: {
    openHint: 'Opens the list of presets',
    empty: {title: 'No presets yet', hint: 'Save one here or in the Teyura app.'},
  },
};
