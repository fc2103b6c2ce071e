import { ToggleInput } from './inputs.jsx'

export const APP_CONTROLS = {
  title: 'App',
  getDefaults: () => ({ isLandscape: false, isInBackground: false, hasScreenLock: true }),
  controls: [
    { name: 'isInBackground', label: 'In the background', Input: ToggleInput },
    { name: 'hasScreenLock', label: 'Screen lock', Input: ToggleInput }
  ]
}
