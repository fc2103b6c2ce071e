// The files that are written for each take.

import { formatFcpxml } from './fcpxml.js'
import { formatMarkerEdl } from './marker-edl.js'
import { PREMIERE_DIALECT, RESOLVE_DIALECT } from './xmeml-dialects.js'
import { formatXmeml } from './xmeml.js'

/** By the label that ends the file's name. */
export const TIMELINE_FORMATS = {
  'Final-Cut': { extension: 'fcpxml', formatSequence: formatFcpxml },
  Premiere: { extension: 'xml', formatSequence: (sequence) => formatXmeml(sequence, PREMIERE_DIALECT) },
  Resolve: { extension: 'xml', formatSequence: (sequence) => formatXmeml(sequence, RESOLVE_DIALECT) },
  'Resolve-Markers': { extension: 'edl', formatSequence: formatMarkerEdl }
}
