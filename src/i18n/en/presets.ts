export const presets = {
  title: 'Presets',
  subtitle: 'Your saved sounds, newest first',
  loaded: 'Loaded',
  loadHint: 'Loads the preset',
  showActions: 'Actions',
  actions: {rename: 'Rename', duplicate: 'Duplicate', delete: 'Delete'},
  renameTitle: 'Rename preset',
  deleteTitle: 'Delete “{{name}}”?',
  deleteMessage: 'This can’t be undone. The sound you are playing doesn’t change.',
  empty: 'No presets yet — save one from Perform',
  emptyHint: 'A preset keeps an effect with its values, gestures and control mode.',
  openPerform: 'Go to Perform',
};
