import { useEffect, useEffectEvent, useState } from 'react'

import { useControllers, useServices } from './use-runtime.js'

const LOADING_RESULT = { status: 'loading', levels: null }

/**
 * Returns `{ status, levels }`. `status` is `loading`, `ready` or `failed`, and `levels`
 * (library/levels/take-levels.js) is null unless it is `ready`. When another proxy arrives, the earlier levels stay
 * until its own are loaded.
 */
export function useTakeLevels (take) {
  const controllers = useControllers()
  const { logger } = useServices()
  const [result, setResult] = useState(null)
  const clips = take.clips.filter(({ proxyPath }) => proxyPath)
  const pathsKey = clips.map(({ proxyPath }) => proxyPath).join()
  const takeId = take.id
  const loadLevels = useEffectEvent(() => controllers.levels.loadLevels(clips))

  useEffect(() => {
    let isCurrent = true
    loadLevels().catch((error) => {
      logger.warn(`the levels of take ${takeId} are unavailable`, error)
      return null
    }).then((levels) => isCurrent && setResult({ takeId, status: levels ? 'ready' : 'failed', levels }))
    return () => { isCurrent = false }
  }, [logger, takeId, pathsKey])

  return result?.takeId === takeId ? result : LOADING_RESULT
}
