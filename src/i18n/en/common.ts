export const common = {
  cancel: 'Cancel',
  done: 'Done',
  save: 'Save',
  dismiss: 'Dismiss',
  retry: 'Try again',
  increment: 'Increase',
  decrement: 'Decrease',
  openSystemSettings: 'Open Settings',
  tabs: {
    perform: 'Perform',
    sources: 'Sources',
    midi: 'MIDI',
    presets: 'Presets',
    settings: 'Settings',
  },
  renderError: {
    title: 'This screen stopped working',
    hint: 'Your sound is still running, and nothing was lost.',
    action: 'Reload screen',
  },
  storageFault: {
    writeFailed: {
      title: 'Changes could not be saved',
      message: 'Free up space to keep them.',
      action: 'Try again',
    },
    unreadable: {
      title: 'Some saved data could not be read',
      message: 'The rest is loaded. Repair keeps a backup.',
      action: 'Repair',
    },
  },
};
