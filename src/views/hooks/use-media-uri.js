import { useEffect, useEffectEvent, useState } from 'react'

import { useServices } from './use-runtime.js'

/** Returns a URI for a `mediaStore` path, or null until it is open. The URI is released on unmount. */
export function useMediaUri (path, onError) {
  const { mediaStore } = useServices()
  const [openFile, setOpenFile] = useState(null)
  const handleError = useEffectEvent(onError)

  useEffect(() => {
    const filePromise = mediaStore.openUri(path).catch((error) => { handleError(error) })
    filePromise.then((file) => setOpenFile(file && { path, uri: file.uri }))
    return () => { filePromise.then((file) => file?.release()) }
  }, [mediaStore, path])

  return openFile?.path === path ? openFile.uri : null
}
