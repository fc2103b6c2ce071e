import { useSelector } from 'react-redux'

import { selectIsDriveMounted } from '#core/device/device-status/device-status-slice.js'
import { getPathVolume } from '#core/foundation/services/media-store.js'
import { Thumbnail, ThumbnailFrame } from '#views/components/common/thumbnail.jsx'
import { useMediaUri } from '#views/hooks/use-media-uri.js'
import { useServices } from '#views/hooks/use-runtime.js'
import { LIST_THUMBNAIL_SIZE } from '#views/styles/tokens.js'

/** A vault photo shows a lock, because its thumbnail would need a decrypted copy in storage. */
export function RecordingThumbnail ({ recording: { type, path, status, isInVault } }) {
  const isMounted = useSelector((state) => getPathVolume(path) !== 'ssd' || selectIsDriveMounted(state))
  const isReadable = isMounted && status === 'complete'
  if (isReadable && type === 'video') return <Thumbnail source={{ path, atMs: 0 }} style={LIST_THUMBNAIL_SIZE} />
  if (isReadable && !isInVault) return <PhotoThumbnail path={path} />
  return <ThumbnailFrame isLocked={isInVault} style={LIST_THUMBNAIL_SIZE} />
}

function PhotoThumbnail ({ path }) {
  const { logger } = useServices()
  const uri = useMediaUri(path, (error) => logger.warn(`path ${path} gave no thumbnail`, error))
  return <ThumbnailFrame uri={uri} resizeMethod='resize' style={LIST_THUMBNAIL_SIZE} />
}
