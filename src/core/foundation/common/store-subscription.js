// Lets a controller react to another feature's state.

/** Calls `listener(value, previousValue)` whenever the selected value changes. Returns the unsubscribe function. */
export function subscribeToSelector (store, selector, listener) {
  let value = selector(store.getState())

  return store.subscribe(() => {
    const previousValue = value
    value = selector(store.getState())
    if (value !== previousValue) listener(value, previousValue)
  })
}
