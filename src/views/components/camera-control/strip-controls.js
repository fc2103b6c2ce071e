// Describes each cell of the control strip from a camera's report. A cell has a `label` and a `valueText`, and either
// a `choice` or a `ruler` with `buttons`. Each of those gives the argument of `cameraControl.adjustCamera`.

import {
  convertShutterMode, listBiasStops, listIsoStops, listShutterStops
} from '#core/capture/camera/exposure-stops.js'
import {
  convertUsToShutter, isManualValue, KELVIN_RANGE, TINT_RANGE
} from '#core/foundation/services/camera-settings.js'
import { formatLens, formatShutter, formatSigned, formatZoom, SHAPE_TEXTS } from '#views/texts/camera-labels.js'

const ZOOM_STEPS_PER_DOUBLING = 24
const SHORT_LENS_TEXTS = { wide: 'Wide', ultraWide: 'Ultra', telephoto: 'Tele', front: 'Front' }
const SHORT_MICROPHONE_TEXTS = { builtIn: 'Phone', usb: 'USB', wired: 'Wired', bluetooth: 'BT' }
const MODE_PREFIXES = { auto: 'A', locked: 'L' }
const MODE_TEXTS = { auto: 'Auto', locked: 'Lock' }

const listRange = ([minimum, maximum], step) =>
  Array.from({ length: Math.floor((maximum - minimum) / step) + 1 }, (_, index) => minimum + index * step)

const KELVIN_STOPS = listRange(KELVIN_RANGE, 100)
const TINT_STOPS = listRange(TINT_RANGE, 1)
const FOCUS_STOPS = listRange([0, 100], 1).map((percent) => percent / 100)

const listZoomStops = (maxZoom) => listRange([0, Math.log2(maxZoom) * ZOOM_STEPS_PER_DOUBLING], 1)
  .map((index) => Math.min(maxZoom, Number((2 ** (index / ZOOM_STEPS_PER_DOUBLING)).toFixed(2))))

const createChoice = (key, value, options) =>
  ({ value, options, getAdjustment: (choice) => ({ changes: { [key]: choice } }) })

function describeResettable ({ key, value, valueText, stops, defaultValue }) {
  return {
    valueText,
    ruler: stops && { stops, value, getAdjustment: (stop) => ({ changes: { [key]: stop } }) },
    buttons: [{ label: 'Reset', disabled: value === defaultValue, adjustment: { changes: { [key]: defaultValue } } }]
  }
}

/** A value that is automatic, locked or manual, as `settings[modeKey]` says. `stops` is falsy if it cannot be set. */
function describeMetered ({ settings, metering }, { key, modeKey = key, stops, formatValue, ...options }) {
  const { meteredValue = metering[key], formatMetered = formatValue, buttons = [] } = options
  const mode = settings[modeKey]
  const manualKeys = [modeKey]
  const value = isManualValue(mode) ? settings[key] : meteredValue
  const autoAdjustment = mode === 'auto' ? { manualKeys } : { changes: { [modeKey]: 'auto' } }
  const getMeteredText = () => value === null ? MODE_TEXTS[mode] : `${MODE_PREFIXES[mode]} ${formatMetered(value)}`
  return {
    valueText: isManualValue(mode) ? formatValue(value) : getMeteredText(),
    isAutomatic: mode === 'auto',
    ruler: stops && { stops, value, getAdjustment: (stop) => ({ changes: { [key]: stop }, manualKeys }) },
    buttons: [{ label: 'Auto', isSelected: mode === 'auto', adjustment: autoAdjustment }, ...buttons]
  }
}

function describeShutter (report) {
  const { settings, metering: { shutterUs }, lens: { manualExposure } } = report
  const [otherMode, label] = settings.shutterMode === 'angle' ? ['speed', 'Angle'] : ['angle', 'Speed']
  const adjustment = { changes: convertShutterMode(settings, otherMode) }
  return describeMetered(report, {
    key: 'shutter',
    modeKey: 'iso',
    stops: manualExposure && listShutterStops(settings, manualExposure),
    meteredValue: shutterUs && convertUsToShutter(shutterUs, settings),
    formatValue: (shutter) => formatShutter({ ...settings, shutter }),
    formatMetered: () => formatShutter({ shutterMode: 'speed', shutter: 1e6 / shutterUs }),
    buttons: [{ label, 'aria-label': `Shutter ${settings.shutterMode}, change to ${otherMode}`, adjustment }]
  })
}

function describeLens ({ settings: { lensId }, lenses }) {
  const options = lenses.map((lens) => ({ value: lens.id, label: formatLens(lens, lenses) }))
  const valueText = SHORT_LENS_TEXTS[lenses.find(({ id }) => id === lensId)?.kind] ?? 'Other'
  return { valueText, choice: createChoice('lensId', lensId, options) }
}

function describeMicrophone ({ settings: { micId }, microphones }) {
  const options = microphones.map(({ id, name }) => ({ value: id, label: name }))
  const valueText = SHORT_MICROPHONE_TEXTS[microphones.find(({ id }) => id === micId)?.kind] ?? 'Other'
  return { valueText, hasLevelMeter: true, choice: createChoice('micId', micId, options) }
}

function describeShape ({ settings, orientation }) {
  const options = Object.entries(SHAPE_TEXTS).map(([value, label]) => ({ value, label }))
  const isAutomatic = settings.orientation === 'auto'
  const valueText = `${isAutomatic ? 'A ' : ''}${SHAPE_TEXTS[orientation]}`
  return { valueText, isAutomatic, choice: createChoice('orientation', settings.orientation, options) }
}

const DESCRIBERS_BY_LABEL = {
  Lens: describeLens,
  Zoom: ({ settings: { zoom: value }, lens }) => describeResettable({
    key: 'zoom', value, valueText: formatZoom(value), stops: listZoomStops(lens.maxZoom), defaultValue: 1
  }),
  EV: ({ settings: { exposureBias: value }, lens: { exposureBias: limits } }) => describeResettable({
    key: 'exposureBias',
    value,
    valueText: formatSigned(value, 1),
    stops: limits && listBiasStops(limits),
    defaultValue: 0
  }),
  ISO: (report) => describeMetered(report, {
    key: 'iso', stops: report.lens.manualExposure && listIsoStops(report.lens.manualExposure), formatValue: String
  }),
  Shutter: describeShutter,
  WB: (report) => describeMetered(report, {
    key: 'wbKelvin',
    stops: report.lens.supportsManualWhiteBalance && KELVIN_STOPS,
    formatValue: (kelvin) => `${kelvin}K`
  }),
  Tint: (report) => describeMetered(report, {
    key: 'tint',
    modeKey: 'wbKelvin',
    stops: report.lens.supportsManualWhiteBalance && TINT_STOPS,
    formatValue: formatSigned
  }),
  Focus: (report) => describeMetered(report, {
    key: 'focus',
    stops: report.lens.supportsManualFocus && FOCUS_STOPS,
    formatValue: (focus) => focus.toFixed(2),
    buttons: [
      { label: 'Centre', disabled: !report.settings.meteringPoint, adjustment: { changes: { meteringPoint: null } } }
    ]
  }),
  Mic: describeMicrophone,
  Shape: describeShape
}

export const CONTROL_COUNT = Object.keys(DESCRIBERS_BY_LABEL).length

export const describeControls = (report) =>
  Object.entries(DESCRIBERS_BY_LABEL).map(([label, describeControl]) => ({ label, ...describeControl(report) }))
