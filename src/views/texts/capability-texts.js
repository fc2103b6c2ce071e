// Features that another device's release lacks. `name` is that device.

import { quoteName } from './device-labels.js'

const CAPABILITIES = {
  previews: { label: 'live previews', effect: 'It still records, and can go on air.' },
  countdown: { label: 'the countdown', effect: 'It does not show the countdown.' },
  'remote-switching': { label: 'switching from a Remote', effect: 'Switch on the Lead or Deck.' },
  mixer: { label: 'listening in the Mixer', effect: 'Recorded sound is not affected.' },
  'audio-levels': { label: 'sound levels', effect: 'Meters and Auto cannot follow its sound.' },
  'copy-reports': { label: 'checking its copies', effect: 'Deleting cannot confirm what it still holds.' },
  'camera-control': { label: 'remote camera control', effect: 'Adjust that camera on its own screen.' },
  'group-photo': { label: 'photos by voice', effect: 'It skips the photo command.' }
}

export const getCapabilityLabel = (capability) => CAPABILITIES[capability]?.label ?? 'this feature'

export const CAPABILITY_TEXTS = {
  'link/capability-missing': ({ name, capability }) => ({
    tone: 'warning',
    title: `${name ? quoteName(name) : 'The other device'} needs an update for ${getCapabilityLabel(capability)}`,
    message: [CAPABILITIES[capability]?.effect, 'Update Tallycut on it between takes.'].filter(Boolean).join(' ')
  })
}
