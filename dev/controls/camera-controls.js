import { RangeInput, SelectInput, ToggleInput } from './inputs.jsx'
import { VideoSourceInput } from './video-source-input.jsx'

export const CAMERA_CONTROLS = {
  title: 'Camera',
  getDefaults: (phoneNumber) => ({
    usesWebcam: false,
    // Null, or the `{ id, name }` of the file in the phone's database.
    videoFile: null,
    cameraProfile: phoneNumber === 4 ? 'basic' : 'highEnd',
    // Drawing four viewfinders takes about as much CPU as encoding them, so up to 4 cores draw every second frame.
    maxLiveFps: navigator.hardwareConcurrency > 4 ? 30 : 15,
    hasLiveProxy: true,
    deniedPermission: null,
    isCameraInUse: false,
    encoderFault: null,
    isMicrophoneInUse: false,
    hasUsbMicrophone: false,
    hasBluetoothMicrophone: false,
    tiltDegrees: 0
  }),
  controls: [
    { name: 'usesWebcam', label: 'Picture', Input: VideoSourceInput },
    {
      name: 'cameraProfile',
      label: 'Hardware',
      Input: SelectInput,
      options: new Map([['highEnd', 'High-end'], ['basic', 'Basic']]),
      restartsApp: true
    },
    {
      name: 'maxLiveFps',
      label: 'Viewfinder',
      Input: SelectInput,
      options: new Map([30, 15, 3].map((fps) => [fps, `${fps} fps`])),
      restartsApp: true
    },
    {
      name: 'hasLiveProxy',
      label: 'Proxy',
      Input: SelectInput,
      options: new Map([[true, 'Live'], [false, 'After stop']])
    },
    {
      name: 'deniedPermission',
      label: 'Permission',
      Input: SelectInput,
      options: new Map([[null, 'Allowed'], ['camera', 'Camera denied'], ['microphone', 'Mic denied']])
    },
    { name: 'isCameraInUse', label: 'Taken by a video call', Input: ToggleInput },
    { name: 'isMicrophoneInUse', label: 'Mic taken by a call', Input: ToggleInput },
    {
      name: 'encoderFault',
      label: 'Encoder',
      Input: SelectInput,
      options: new Map([[null, 'Normal'], ['dropping', 'Drops frames'], ['stalled', 'Stalled']])
    },
    { name: 'hasUsbMicrophone', label: 'USB microphone', Input: ToggleInput },
    { name: 'hasBluetoothMicrophone', label: 'Bluetooth microphone', Input: ToggleInput },
    { name: 'tiltDegrees', label: 'Tilt', Input: RangeInput, min: -20, max: 20, unit: '°' }
  ]
}
