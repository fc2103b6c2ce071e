// The problems of one camera. `title` names the camera and the cause in one line, and `message` gives the advice.

import { formatColour } from './camera-labels.js'
import { quoteName } from './device-labels.js'
import { formatCount, formatMinutes } from './format.js'

const getDeviceText = ({ name, isLocal }) => isLocal ? 'this phone' : quoteName(name)

const REASON_TEXTS = {
  storageFull: (device) => ['its storage is full', `Free up space on ${device}.`],
  driveRemoved: (device) => ['its SSD is unplugged', `Plug the SSD into ${device}, or record to the phone instead.`],
  batteryEmpty: (device) => ['its battery is empty', `Plug ${device} in.`],
  background: (device) => ['the app is hidden', `Bring Tallycut back to the front on ${device}.`],
  inUse: (device) => ['a call or app has it', `End the call on ${device}, or close the app that uses its camera.`],
  overheated: (device) => ['it is too hot', `Move ${device} into the shade and take off its case.`],
  cameraDenied: (device) => ['no camera access', `Allow the camera for Tallycut in the settings of ${device}.`],
  microphoneDenied: (device) => ['no mic access', `Allow the microphone for Tallycut in the settings of ${device}.`],
  unavailable: (device) => ['it is not available', `Close any other app that uses the camera of ${device}.`],
  stalled: (device) => ['its picture froze', `If it keeps happening, restart Tallycut on ${device}.`],
  failed: (device) => ['it cannot save video', `If it keeps happening, check the storage of ${device} and restart it.`],
  stoppedLocally: (device) => [
    'someone told it to',
    `It was stopped on ${device} alone, by a button or by voice. Press record there to start it again.`
  ]
}

function describeFault (params, verb, { prefix, suffix } = {}) {
  const { slot, reason, isLocal } = params
  const [cause, advice] = REASON_TEXTS[Object.hasOwn(REASON_TEXTS, reason) ? reason : 'failed'](getDeviceText(params))
  return {
    title: `Camera ${slot} ${verb}: ${cause}`,
    message: [prefix, advice, suffix].filter(Boolean).join(' '),
    hasSettingsLink: isLocal && ['cameraDenied', 'microphoneDenied'].includes(reason)
  }
}

const describeNotReady = (params) => describeFault(params, 'not ready')

const describeStopped = (params) => describeFault(params, 'stopped', {
  prefix: params.isOnAir && !params.isLocal && 'It is on air, so switch to another angle.',
  suffix: params.reason !== 'stoppedLocally' && 'What it recorded is kept, and it starts again when it can.'
})

const defineWarning = (getTexts) => (params) => {
  const [predicate, message] = getTexts(getDeviceText(params), params)
  return { tone: 'warning', title: `Camera ${params.slot} ${predicate}`, message }
}

export const CAMERA_PROBLEM_TEXTS = {
  'session/camera-storage-full': describeNotReady,
  'session/camera-not-ready': describeNotReady,
  'session/camera-stopped': describeStopped,
  'session/camera-interrupted': describeStopped,
  'session/camera-unconfirmed': (params) => ({
    title: `Camera ${params.slot} has not started recording`,
    message: `Check ${getDeviceText(params)} before you use this angle.`
  }),
  'session/on-air-camera-lost': ({ slot, name, reason }) => ({
    title: `Camera ${slot} is on air, but ${reason === 'left' ? 'has left' : 'lost'}`,
    message: reason === 'left'
      ? 'Switch to another angle.'
      : `Switch to another angle. If ${quoteName(name)} is only out of range, it keeps recording.`
  }),
  'session/camera-left': defineWarning((device) =>
    ['left the shoot', `The take goes on without it. Join again on ${device} to send what it recorded.`]),
  'session/camera-disconnected': defineWarning((device, { isRolling }) => [
    'is not connected',
    `Bring ${device} closer, with Tallycut open. ` +
      (isRolling ? 'If it is only out of range, it keeps recording.' : 'It joins the take when it is back.')
  ]),
  'session/camera-not-synced': defineWarning(() => ['is not in sync yet', 'Wait a moment before you roll.']),
  'session/camera-fps-unsupported': defineWarning((device) =>
    ['does not have this frame rate', `Choose another rate, or ${device} records at its nearest one.`]),
  'session/camera-hot': defineWarning((device) => ['is hot', `Move ${device} into the shade and take off its case.`]),
  'session/camera-battery-low': defineWarning((device, { batteryPct }) =>
    [`has ${batteryPct}% battery`, `Plug ${device} in.`]),
  'session/camera-storage-low': defineWarning((device, { minutesLeft }) => [
    `has ${formatMinutes(minutesLeft)} of storage left`,
    `Free up space on ${device}, or lower its resolution before the next take.`
  ]),
  'session/camera-dropping-frames': defineWarning((device, { recentDropCount }) => [
    `dropped ${formatCount(recentDropCount, 'frame')}`,
    `Its picture may stutter. Let ${device} cool down, or lower its resolution before the next take.`
  ]),
  'session/camera-microphone-interrupted': defineWarning((device) =>
    ['has no sound', `End the call on ${device}, or close the app that is using its microphone.`]),
  'session/camera-microphone-lost': defineWarning((device) => [
    'lost its microphone',
    `It uses the built-in one. Plug the microphone back into ${device}, or choose the built-in one under Adjust.`
  ]),
  'session/camera-sideways': defineWarning((device) =>
    ['is sideways: turn it', `Its shape is fixed. Turn ${device}, or set its shape to Auto under Adjust.`]),
  'session/camera-resolution-differs': defineWarning((device, { actual, referenceSlot }) => [
    `records ${actual}, unlike camera ${referenceSlot}`,
    'Their full-quality files will differ. Set one resolution in Shoot setup on the host.'
  ]),
  'session/camera-orientation-differs': defineWarning((device, params) => {
    const { actual, referenceSlot, openingSlot, openingValue, fix } = params
    return [
      `is in ${actual}${fix ? `, unlike camera ${referenceSlot}` : `: turn it or camera\u00a0${referenceSlot}`}`,
      `The take opens on camera ${openingSlot}, so it will be in ${openingValue}. ` +
        `Turn ${device}, or camera ${referenceSlot}.`
    ]
  }),
  'session/camera-colour-differs': defineWarning((device, { actual, referenceSlot }) => [
    `records ${formatColour(actual)}, unlike camera ${referenceSlot}`,
    'Their pictures will not match. Set one colour in Shoot setup on the host.'
  ])
}
