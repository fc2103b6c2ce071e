import { SelectInput, ToggleInput } from './inputs.jsx'

export const APP_CONTROLS = {
  title: 'App',
  getDefaults: () =>
    ({ isLandscape: false, isInBackground: false, platform: 'ios', hasScreenLock: true, release: 'current' }),
  controls: [
    { name: 'isInBackground', label: 'In the background', Input: ToggleInput },
    {
      name: 'platform',
      label: 'System at next start',
      Input: SelectInput,
      options: new Map([['ios', 'iOS'], ['android', 'Android']])
    },
    { name: 'hasScreenLock', label: 'Screen lock', Input: ToggleInput },
    {
      name: 'release',
      label: 'Release at next start',
      Input: SelectInput,
      options: new Map([
        ['current', 'Current'], ['basic', 'Fewer features'], ['older', 'Too old'], ['newer', 'Too new']
      ])
    }
  ]
}
