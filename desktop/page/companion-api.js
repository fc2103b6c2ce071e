// The page's side of server/api.js.

import { useEffect, useState } from 'react'

const STOPPED_PROBLEM = { code: 'companion/stopped' }
const TOKEN_PROBLEM = { code: 'companion/invalid-token' }

const token = new URLSearchParams(window.location.search).get('token') ?? ''

export const formatApiUrl = (name, params) => `/api/${name}?${new URLSearchParams({ ...params, token })}`

/** Resolves to the action's problem, or null. Never rejects. */
export async function runAction (name, argument = null) {
  try {
    const response = await fetch(formatApiUrl(name), { method: 'POST', body: JSON.stringify(argument) })
    return (await response.json()).problem
  } catch {
    return STOPPED_PROBLEM
  }
}

/** `state` is null until the first one arrives. The stream reconnects by itself. */
export function useCompanionState () {
  const [snapshot, setSnapshot] = useState({ state: null, problem: null })

  useEffect(() => {
    const source = new EventSource(formatApiUrl('state'))
    // The user may have moved files while the page was in the background.
    const scanLibrary = () => runAction('scanLibrary')
    source.onopen = scanLibrary
    source.onmessage = ({ data }) => setSnapshot({ state: JSON.parse(data), problem: null })
    // The stream closes for good only if the server refuses it.
    source.onerror = () =>
      setSnapshot({ state: null, problem: source.readyState === EventSource.CLOSED ? TOKEN_PROBLEM : STOPPED_PROBLEM })
    window.addEventListener('focus', scanLibrary)
    return () => {
      source.close()
      window.removeEventListener('focus', scanLibrary)
    }
  }, [])

  return snapshot
}
