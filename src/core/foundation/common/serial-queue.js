// Runs asynchronous tasks one at a time, in order. A rejection reaches its caller only.

export function createSerialQueue () {
  let tail = Promise.resolve()

  return {
    enqueueTask (task) {
      const result = tail.then(task)
      tail = result.then(() => {}, () => {})
      return result
    }
  }
}
