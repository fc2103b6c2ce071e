import { useSelector } from 'react-redux'

import { selectIsDriveMounted } from '#core/device/device-status/device-status-slice.js'
import { getPathVolume } from '#core/foundation/services/media-store.js'
import { Thumbnail, ThumbnailFrame } from '#views/components/common/thumbnail.jsx'
import { useMediaUri } from '#views/hooks/use-media-uri.js'
import { useServices } from '#views/hooks/use-runtime.js'
import { LIST_THUMBNAIL_SIZE } from '#views/styles/tokens.js'

/** A vault file shows a lock, because its picture would need a decrypted copy of the whole full-quality file. */
export function RecordingThumbnail ({ recording: { type, path, status, isInVault } }) {
  const isReadable = useSelector((state) => getPathVolume(path) !== 'ssd' || selectIsDriveMounted(state))
  if (isInVault || !isReadable || status !== 'complete') {
    return <ThumbnailFrame isLocked={isInVault} style={LIST_THUMBNAIL_SIZE} />
  }
  if (type === 'photo') return <PhotoThumbnail path={path} />
  return <Thumbnail source={{ path, atMs: 0 }} style={LIST_THUMBNAIL_SIZE} />
}

function PhotoThumbnail ({ path }) {
  const { logger } = useServices()
  const uri = useMediaUri(path, (error) => logger.warn(`path ${path} gave no thumbnail`, error))
  return <ThumbnailFrame uri={uri} resizeMethod='resize' style={LIST_THUMBNAIL_SIZE} />
}
