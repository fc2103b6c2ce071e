import { formatBytes } from './format.js'

export const TOOL_LABELS = {
  loupe: 'Loupe',
  peaking: 'Peaking',
  zebras: 'Zebras',
  falseColour: 'False colour',
  histogram: 'Histogram',
  waveform: 'Waveform',
  parade: 'RGB parade',
  grid: 'Grid',
  level: 'Level'
}

export const BAND_LABELS = {
  black: 'Crushed black',
  nearBlack: 'Almost black',
  grey: 'Middle grey',
  skin: 'Light skin',
  nearClipped: 'Almost clipped',
  clipped: 'Clipped white'
}

const formatInteger = (value) => value.toLocaleString('en')
const describeInvalidCube = (message) => ({ title: 'Not a valid cube LUT', message })

export const MONITORING_TEXTS = {
  'luts/extension': describeInvalidCube('Its name does not end in .cube. Choose a .cube file.'),
  'luts/too-large': ({ maxBytes }) =>
    describeInvalidCube(`It is larger than ${formatBytes(maxBytes)}. Export it at size 17, 33 or 65.`),
  'luts/utf-16': describeInvalidCube('It is saved as UTF-16 text. Save it as UTF-8, then import it again.'),
  'luts/no-size': describeInvalidCube('It has no LUT_3D_SIZE line at the top. Choose a 3D LUT from a grading tool.'),
  'luts/1d-only': describeInvalidCube('It is a 1D LUT. Export it as a 3D LUT of size 17, 33 or 65.'),
  'luts/1d-shaper': describeInvalidCube('It has a 1D shaper before its 3D table. Export it as a 3D LUT alone.'),
  'luts/unsupported-size': ({ size }) => describeInvalidCube(`Its size is ${size}. Export it at size 17, 33 or 65.`),
  'luts/empty-domain': describeInvalidCube('Its input minimum is not below its maximum. Export it again.'),
  'luts/invalid-line': ({ lineNumber }) => describeInvalidCube(
    `Line ${lineNumber} is neither a valid setting nor three numbers such as 0.25. Export it again.`
  ),
  'luts/row-count': ({ size, rowCount }) => describeInvalidCube(
    `Size ${size} needs ${formatInteger(size ** 3)} rows, and it has ${formatInteger(rowCount)}. ` +
    'Download or export it again.'
  ),
  'luts/load-failed': {
    title: 'That LUT could not be loaded',
    message: 'Delete it in Settings, then import it again.'
  },
  'monitoring/no-frames': {
    tone: 'warning',
    title: 'Monitoring paused',
    message: 'The camera gives these tools no picture. Recording is not affected.'
  },
  'monitoring/failed': {
    tone: 'warning',
    title: 'Monitoring failed',
    message: 'Turn the tools off and on, or try another colour or resolution. Recording is not affected.'
  }
}
