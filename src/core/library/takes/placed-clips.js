// A position that the user gave a clip replaces the measured one, so later clock evidence does not move that clip.

import { weakMapMemoize } from '@reduxjs/toolkit'

const applyOffset = weakMapMemoize((clip, clipOffsets) => ({ ...clip, offsetMs: clipOffsets[clip.id], isMoved: true }))

/** Returns the take's clips where its edit has them. A clip that the user moved has `isMoved`. */
export const listPlacedClips = ({ clips, clipOffsets = {} }) =>
  clips.map((clip) => Object.hasOwn(clipOffsets, clip.id) ? applyOffset(clip, clipOffsets) : clip)

export const listPlayableClips = (take) => listPlacedClips(take).filter(({ proxyPath }) => proxyPath)
