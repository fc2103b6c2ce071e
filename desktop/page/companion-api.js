// The page's side of server/api.js.

import { useEffect, useState } from 'react'

export const STOPPED_PROBLEM = { code: 'companion/stopped' }

/** Resolves to the action's problem, or null. Never rejects. */
export async function runAction (name, argument = null) {
  try {
    const response = await fetch(`/api/${name}`, { method: 'POST', body: JSON.stringify(argument) })
    return (await response.json()).problem
  } catch {
    return STOPPED_PROBLEM
  }
}

/** `state` is null until the first one arrives. The stream reconnects by itself. */
export function useCompanionState () {
  const [snapshot, setSnapshot] = useState({ state: null, isStopped: false })

  useEffect(() => {
    const source = new EventSource('/api/state')
    // The user may have moved files while the page was in the background.
    const scanLibrary = () => runAction('scanLibrary')
    source.onopen = scanLibrary
    source.onmessage = ({ data }) => setSnapshot({ state: JSON.parse(data), isStopped: false })
    source.onerror = () => setSnapshot({ state: null, isStopped: true })
    window.addEventListener('focus', scanLibrary)
    return () => {
      source.close()
      window.removeEventListener('focus', scanLibrary)
    }
  }, [])

  return snapshot
}
