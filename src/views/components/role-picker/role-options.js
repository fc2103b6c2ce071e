import { ROLE_LABELS } from '#views/texts/device-labels.js'

export const ROLE_OPTIONS = {
  camera: { title: ROLE_LABELS.camera, description: 'Film alone or in a shoot.', routeName: 'Camera' },
  lead: { title: ROLE_LABELS.lead, description: 'Film, and switch up to four cameras.', routeName: 'Lead' },
  deck: { title: ROLE_LABELS.deck, description: 'Switch with big buttons.', routeName: 'Deck' },
  remote: { title: ROLE_LABELS.remote, description: 'Roll, cut, mark and listen.', routeName: 'Remote' }
}
