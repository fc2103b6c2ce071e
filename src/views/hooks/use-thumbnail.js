import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { useSelector } from 'react-redux'

import { getThumbnailKey } from '#core/library/thumbnails/thumbnails-controller.js'
import { selectLockedPaths } from '#core/library/vault/vault-items.js'

import { useControllers } from './use-runtime.js'

export const useIsPathLocked = (path) => useSelector((state) => selectLockedPaths(state).has(path))

/**
 * Returns the URI of the picture at `source`, which is `{ path, atMs }` or null. While it is being made, the result is
 * the previous picture of the same file, or null.
 */
export function useThumbnail (source, { size, isExact } = {}) {
  const { thumbnails } = useControllers()
  const isLocked = useIsPathLocked(source?.path)
  const request = source && !isLocked ? { ...source, size, isExact } : null
  const key = request && getThumbnailKey(request)
  const [latest, setLatest] = useState({ requestIndex: 0 })
  const requestCount = useRef(0)

  const loadThumbnail = useEffectEvent(async (signal) => {
    const requestIndex = ++requestCount.current
    const uri = request && await thumbnails.loadThumbnail(request, signal)
    if (signal.aborted && !uri) return
    setLatest((shown) => shown.requestIndex > requestIndex ? shown : { requestIndex, path: request?.path, uri })
  })

  useEffect(() => {
    const abortController = new AbortController()
    loadThumbnail(abortController.signal)
    return () => abortController.abort()
  }, [key])

  return request && (thumbnails.findThumbnail(request) ?? (latest.path === request.path ? latest.uri : null))
}
