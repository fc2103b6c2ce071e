import { SelectInput, ToggleInput } from './inputs.jsx'

export const STORAGE_CONTROLS = {
  title: 'Storage',
  getDefaults: () => ({ freeBytes: 64e9, isDriveMounted: false, isWriteFailing: false, isPhotoLibraryDenied: false }),
  controls: [
    {
      name: 'freeBytes',
      label: 'Free storage',
      Input: SelectInput,
      options: new Map([[64e9, '64 GB'], [4e9, '4 GB'], [900e6, '900 MB'], [150e6, '150 MB'], [0, 'None']])
    },
    { name: 'isDriveMounted', label: 'SSD plugged in', Input: ToggleInput },
    { name: 'isWriteFailing', label: 'File writes fail', Input: ToggleInput },
    { name: 'isPhotoLibraryDenied', label: 'Photo library denied', Input: ToggleInput }
  ]
}
