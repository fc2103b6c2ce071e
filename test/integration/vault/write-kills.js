// Cuts a device's power just before a chosen write. An encrypted copy that was not flushed loses its second half.

const WRITE_METHODS = { mediaStore: ['append', 'flush', 'move', 'put', 'remove'], keyValueStore: ['setItem'] }

/** Returns the function that sets how many more writes succeed. */
export function createKillScheduler (device) {
  const { getSizeBytes, truncate } = device.services.mediaStore
  const unflushedPaths = new Set()
  let remainingCount = Infinity

  async function simulatePowerLoss () {
    device.killApp()
    for (const path of unflushedPaths) {
      const sizeBytes = await getSizeBytes(path)
      if (sizeBytes) await truncate(path, sizeBytes >> 1)
    }
    unflushedPaths.clear()
    return new Promise(() => {})
  }

  function recordWrite (methodName, [path, destinationPath]) {
    if (methodName === 'append' && path.includes('.vault')) unflushedPaths.add(path)
    else if (unflushedPaths.delete(path) && methodName === 'move') unflushedPaths.add(destinationPath)
  }

  for (const [serviceName, methodNames] of Object.entries(WRITE_METHODS)) {
    for (const methodName of methodNames) {
      const writeMethod = device.services[serviceName][methodName]
      device.services[serviceName][methodName] = (...args) => {
        if (remainingCount-- === 0) return simulatePowerLoss()
        recordWrite(methodName, args)
        return writeMethod(...args)
      }
    }
  }
  return (writeCount) => { remainingCount = writeCount }
}
