export const WATCH_TEXTS = {
  'watch/invalid-request': { title: 'The watch app was not understood', message: 'Update Tallycut on your watch.' },
  'session/command-expired': {
    tone: 'warning',
    title: 'A command from the watch came too late',
    message: 'Nothing happened. Move closer and press it again.'
  }
}
