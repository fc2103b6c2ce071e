import { ROLE_LABELS } from '#views/texts/device-labels.js'

export const ROLE_OPTIONS = {
  camera: { title: ROLE_LABELS.camera, description: 'Record an angle, alone or in a shoot.', routeName: 'Camera' },
  lead: { title: ROLE_LABELS.lead, description: 'Record and switch up to four cameras.', routeName: 'Lead' },
  deck: {
    title: ROLE_LABELS.deck,
    description: 'Switch with big buttons. No pictures, little battery.',
    routeName: 'Deck'
  },
  remote: { title: ROLE_LABELS.remote, description: 'Roll, cut, mark and listen from anywhere.', routeName: 'Remote' }
}
