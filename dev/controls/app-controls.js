import { ToggleInput } from './inputs.jsx'

export const APP_CONTROLS = {
  title: 'App',
  getDefaults: () => ({ isLandscape: false, isInBackground: false }),
  controls: [
    { name: 'isInBackground', label: 'In the background', Input: ToggleInput }
  ]
}
