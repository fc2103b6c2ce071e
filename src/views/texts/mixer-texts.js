export const MIXER_TEXTS = {
  'mixer/headphones-needed': {
    tone: 'warning',
    title: 'Connect headphones to listen',
    message: 'This phone’s speaker would play into its own recording.'
  },
  'mixer/paused': {
    tone: 'warning',
    title: 'Listening is paused',
    message: 'The headphones came out, or a call took the sound. Reconnect them, or resume in the Mixer.'
  },
  'mixer/output-unplugged': ({ slot }) => ({
    tone: 'warning',
    title: `Microphone ${slot} is muted: its output is gone`,
    message: 'Plug the output back in or choose another route, then unmute it in the Mixer.'
  }),
  'mixer/bluetooth-only': {
    tone: 'warning',
    title: 'No sound over Bluetooth alone',
    message: 'Listening needs Wi-Fi between the phones. Turn it on for each, and move them closer.'
  }
}
