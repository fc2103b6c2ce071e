import { ToggleInput } from './inputs.jsx'

export const APP_CONTROLS = {
  title: 'App',
  getDefaults: (phoneNumber) => ({ isPro: phoneNumber === 1, isLandscape: false, isInBackground: false }),
  controls: [
    { name: 'isPro', label: 'Pro purchased', Input: ToggleInput },
    { name: 'isInBackground', label: 'In the background', Input: ToggleInput }
  ]
}
