// Collects unsubscribe and cancel functions, so that one call releases them all.

export function createDisposer () {
  const cleanups = []

  return {
    add: (...functions) => { cleanups.push(...functions) },
    dispose () {
      for (const cleanup of cleanups.splice(0).reverse()) cleanup()
    }
  }
}
