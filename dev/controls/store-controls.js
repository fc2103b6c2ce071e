import { SelectInput, ToggleInput } from './inputs.jsx'

export const STORE_CONTROLS = {
  title: 'Store and internet',
  getDefaults: (phoneNumber) => ({ isPro: phoneNumber === 1, store: 'app-store', isOffline: false }),
  controls: [
    { name: 'isPro', label: 'Pro purchased', Input: ToggleInput },
    {
      name: 'store',
      label: 'Store',
      Input: SelectInput,
      options: new Map([['app-store', 'App Store'], ['play', 'Google Play']]),
      restartsApp: true
    },
    { name: 'isOffline', label: 'No internet', Input: ToggleInput }
  ]
}
