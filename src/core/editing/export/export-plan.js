// The render plan for the options of the export sheet. It is derived from the edit, and changes nothing.

import { sliceClipRuns } from '#core/editing/editor/clip-runs.js'
import { selectClipRuns } from '#core/editing/editor/editor-selectors.js'
import { buildRenderPlan, OUTPUT_SIZES } from '#core/editing/render-plan/render-plan.js'
import { roundToEven } from '#core/foundation/common/numbers.js'
import { formatFileLabel } from '#core/foundation/common/text.js'

/**
 * @typedef {object} ExportOptions
 * @property {{ startFrame: number, endFrame: number } | null} [range] In output frames. By default, everything.
 * @property {'landscape' | 'portrait' | 'square' | 'audio'} [shape] By default, the first take's orientation.
 * @property {Record<number, number>} [cropPositions] By slot: where another shape lies in that camera's video, from 0
 *   (left or top) to 1.
 */

export const EXPORT_SHAPES = ['landscape', 'portrait', 'square', 'audio']
export const DEFAULT_CROP_POSITION = 0.5

/** Where `source` is drawn so that it covers `output`. Even numbers keep the chroma planes aligned. */
function computeCoverRectangle (source, output, position = DEFAULT_CROP_POSITION) {
  const scale = Math.max(output.width / source.width, output.height / source.height)
  const [width, height] = [source.width, source.height].map((length) => roundToEven(length * scale))
  const [x, y] = [width - output.width, height - output.height].map((excess) => 0 - roundToEven(excess * position))
  return { x, y, width, height }
}

/** Only the whole video in its own shape counts as the export of a take or a project. Anything else is a clip. */
export const isWholeExport = ([{ orientation }], { range, shape = orientation }) => !range && shape === orientation

/** `video` of the result is null for the shape `audio`. @param {ExportOptions} options */
export function buildExportPlan (takes, { range = null, shape = takes[0].orientation, cropPositions = {} }) {
  const runs = sliceClipRuns(selectClipRuns(takes), range)
  const { orientation } = takes[0]
  if (shape === 'audio') return { ...buildRenderPlan({ runs, orientation }), video: null }
  if (shape === orientation) return buildRenderPlan({ runs, orientation })
  const getRectangle = (clip) => computeCoverRectangle(clip, OUTPUT_SIZES[shape], cropPositions[clip.slot])
  return buildRenderPlan({ runs, orientation: shape, getRectangle })
}

export function getExportFileName ({ project, takes }, options) {
  const label = formatFileLabel((project ?? takes[0]).name ?? '')
  const nameParts = project ? [label || 'Project'] : [`Take-${takes[0].number}`, label]
  const isAudio = options.shape === 'audio'
  const isClip = isAudio ? options.range : !isWholeExport(takes, options)
  return `${['Tallycut', ...nameParts, isClip && 'Clip'].filter(Boolean).join('-')}.${isAudio ? 'm4a' : 'mp4'}`
}
