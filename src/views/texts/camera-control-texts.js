// What a camera refused or could not do when it was adjusted.

const SETTING_LABELS = {
  colour: 'colour',
  exposureBias: 'exposure compensation',
  focus: 'focus',
  iso: 'exposure',
  lensId: 'lens',
  meteringPoint: 'focus point',
  micId: 'microphone',
  resolution: 'resolution',
  shutter: 'shutter',
  wbKelvin: 'white balance',
  zoom: 'zoom'
}

const REFUSAL_TEXTS = {
  recording: ['can’t change that during a take', 'The lens, shape and format are fixed until Cut.'],
  unavailable: ['has no picture to adjust', 'Bring Tallycut to the front on it, and close other camera apps.'],
  outdated: ['needs an update to be adjusted', 'Adjust it on its own screen, and update Tallycut between takes.'],
  noContact: ['did not answer', 'Move closer to it, then check its settings.'],
  unsupported: ['refused that setting', 'It keeps the previous one.']
}

const getCameraText = ({ slot, isLocal }) => isLocal || !slot ? 'This camera' : `Camera ${slot}`

const formatSettingList = (keys = []) =>
  keys.map((key) => SETTING_LABELS[key] ?? 'setting').join(', ').replace(/, ([^,]*)$/, ' or $1')

export const CAMERA_CONTROL_TEXTS = {
  'camera-control/refused' (params) {
    const [cause, message] = REFUSAL_TEXTS[params.reason] ?? REFUSAL_TEXTS.unsupported
    return { tone: 'warning', title: `${getCameraText(params)} ${cause}`, message }
  },
  'camera-control/not-applied': (params) => ({
    tone: 'warning',
    title: `${getCameraText(params)} can’t use that ${formatSettingList(params.keys)}`,
    message: 'Open it with Adjust to see what it uses instead.'
  }),
  'camera-control/not-metered': (params) => ({
    tone: 'warning',
    title: `${getCameraText(params)} can’t measure its ${formatSettingList(params.keys)}`,
    message: 'Each camera holds its own instead. Match from another camera to make them the same.'
  }),
  'camera-control/matched': ({ slot }) => ({
    tone: 'info',
    title: `Every camera matches camera ${slot}`,
    message: 'They share its white balance, shutter and colour, and each holds its own exposure.'
  })
}
