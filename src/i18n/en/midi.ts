export const midi = {
  title: 'MIDI',
};
