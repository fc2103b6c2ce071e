import { selectEditSummary } from '#core/editing/editor/editor-selectors.js'
import { getClipThumbnailSource } from '#core/library/thumbnails/thumbnail-sources.js'
import { Thumbnail } from '#views/components/common/thumbnail.jsx'
import { LIST_THUMBNAIL_SIZE } from '#views/styles/tokens.js'

/** The middle of the edit's first shot. Without a `take` or any video, it is an empty frame. */
export function TakeThumbnail ({ take, style = LIST_THUMBNAIL_SIZE }) {
  const span = take && selectEditSummary(take).firstSpan
  const takeFrame = span && Math.floor((span.startFrame + span.endFrame) / 2)
  const source = span ? getClipThumbnailSource({ clip: span.video.clip, fps: take.fps, takeFrame }) : null
  return <Thumbnail source={source} style={style} />
}
