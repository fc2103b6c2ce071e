import { ToggleInput } from './inputs.jsx'

export const AUDIO_CONTROLS = {
  title: 'Sound output',
  getDefaults: () => ({ hasHeadphones: false, hasSecondOutput: false }),
  controls: [
    { name: 'hasHeadphones', label: 'Headphones', Input: ToggleInput },
    { name: 'hasSecondOutput', label: 'Second output', Input: ToggleInput }
  ]
}
