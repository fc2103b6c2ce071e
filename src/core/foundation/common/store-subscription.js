// Runs every store subscriber, of controllers and of views. No subscriber runs inside another, and none can keep the
// others from running.

const MAX_PASS_COUNT = 100
const REPORTED_ACTION_COUNT = 20

/**
 * Returns the store enhancer that replaces `subscribe` and adds `batchUpdates`.
 *
 * A dispatch always changes the state at once. If it comes from a subscriber or from inside `batchUpdates`, the
 * subscribers learn of it afterwards and see only the latest state, so they must not rely on their order or on a value
 * that lasts for one dispatch. All have run when the outermost dispatch returns.
 */
export const createSubscriptionRunner = ({ logger }) => (createBaseStore) => (reducer, preloadedState) => {
  const store = createBaseStore(reducer, preloadedState)
  // Replaced, never mutated, so a subscriber may subscribe or unsubscribe during a pass.
  let subscribers = []
  // The actions of the outermost dispatch or batch, and of its subscribers. Null between batches.
  let actionTypes = null

  function runSubscriber (subscriber) {
    try {
      subscriber.listener?.()
      subscriber.isFailing = false
    } catch (error) {
      // Only the first of consecutive failures is logged, because a selector that throws does so at every dispatch.
      if (!subscriber.isFailing) logger.error(`a store subscriber failed after action ${actionTypes.at(-1)}`, error)
      subscriber.isFailing = true
    }
  }

  function notifySubscribers () {
    for (let passCount = 0, notifiedCount = 0; notifiedCount < actionTypes.length; passCount++) {
      if (passCount === MAX_PASS_COUNT) {
        const cycleTypes = [...new Set(actionTypes.slice(-REPORTED_ACTION_COUNT))].sort().join(', ')
        const error = new RangeError(`subscribers still dispatch ${cycleTypes} after ${MAX_PASS_COUNT} passes`)
        return logger.error('a dispatch cycle was stopped', error)
      }
      notifiedCount = actionTypes.length
      subscribers.forEach(runSubscriber)
    }
  }

  /** Returns the result of `update()`, which must be synchronous. Subscribers run after it, also if it throws. */
  function batchUpdates (update) {
    if (actionTypes) return update()
    actionTypes = []
    try {
      return update()
    } finally {
      notifySubscribers()
      actionTypes = null
    }
  }

  return {
    ...store,
    batchUpdates,

    dispatch: (action) => batchUpdates(() => {
      actionTypes.push(action.type)
      return store.dispatch(action)
    }),

    subscribe (listener) {
      const subscriber = { listener, isFailing: false }
      subscribers = [...subscribers, subscriber]
      return () => {
        subscriber.listener = null
        subscribers = subscribers.filter((other) => other !== subscriber)
      }
    }
  }
}

/** Calls `listener(value, previousValue)` whenever the selected value changes. Returns the unsubscribe function. */
export function subscribeToSelector (store, selector, listener) {
  let value = selector(store.getState())

  return store.subscribe(() => {
    const previousValue = value
    value = selector(store.getState())
    if (value !== previousValue) listener(value, previousValue)
  })
}
