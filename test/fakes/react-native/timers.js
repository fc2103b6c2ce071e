// React Native's timers and scheduler on the device's clock.
//
// A timer fires on the first display frame after it is due (JavaTimerManager.kt `TimerFrameCallback`, and
// ObjCTimerRegistry.mm `createTimerForNextFrame`). JavaTimerManager removes its frame callback in `onHostPause` and
// restores it in `onHostResume`, so on Android no timer fires while the activity is paused, even under a system dialog,
// unless a headless task is active. Events and promises are still delivered.

const FRAME_DURATION_US = 16_667
const SCHEDULER_PRIORITIES = { Immediate: 1, UserBlocking: 2, Normal: 3, Low: 4, Idle: 5 }

/** Runs `callback` on the first display frame after `delayMs`. Returns the function that cancels it. */
export function scheduleFrame (host, callback, delayMs = 0) {
  const { clock } = host.device
  const nowUs = clock.getMonotonicUs()
  const frameUs = (Math.floor((nowUs + delayMs * 1000) / FRAME_DURATION_US) + 1) * FRAME_DURATION_US
  return clock.scheduleTimeout(() => host.runTask(callback), (frameUs - nowUs) / 1000)
}

export const getPerformanceTimeMs = (host) => host.device.clock.getMonotonicUs() / 1000

export function installTimers (host) {
  const timers = new Map()
  const overdueTimerIds = []
  let timerCount = 0
  let hasHeadlessTask = false

  const isSuspended = () =>
    host.device.platform === 'android' && host.activity.getState() !== 'active' && !hasHeadlessTask

  function scheduleTimer (timerId) {
    const timer = timers.get(timerId)
    timer.cancel = scheduleFrame(host, () => fireTimer(timerId), timer.delayMs)
  }

  function fireTimer (timerId) {
    const timer = timers.get(timerId)
    if (!timer) return
    if (isSuspended()) return overdueTimerIds.push(timerId)
    if (timer.isRepeating) scheduleTimer(timerId)
    else timers.delete(timerId)
    timer.callback(...timer.args)
  }

  const createTimerFunction = (isRepeating) => (callback, delayMs, ...args) => {
    timers.set(++timerCount, { callback, args, isRepeating, delayMs: Math.max(0, Number(delayMs) || 0) })
    scheduleTimer(timerCount)
    return timerCount
  }

  function deleteTimer (timerId) {
    timers.get(timerId)?.cancel()
    timers.delete(timerId)
  }

  function fireOverdueTimers () {
    for (const timerId of overdueTimerIds.splice(0)) scheduleFrame(host, () => fireTimer(timerId))
  }

  // HeadlessJsTaskContext.kt. AppRegistryImpl.js finishes a task that is not registered, or whose promise resolves.
  host.startHeadlessTask = (taskKey) => {
    hasHeadlessTask = true
    fireOverdueTimers()
    host.postTask(() => host.global.RN$AppRegistry.startHeadlessTask(1, taskKey, null))
  }
  host.registerModule('HeadlessJsTaskSupport', { notifyTaskFinished () { hasHeadlessTask = false } })
  host.activity.subscribeService((types) => { hasHeadlessTask &&= types !== null })
  host.activity.subscribe(fireOverdueTimers)

  const setTimeout = createTimerFunction(false)
  Object.assign(host.global, {
    setTimeout,
    setInterval: createTimerFunction(true),
    // TimerManager.cpp implements it as a timeout of 0 ms.
    requestAnimationFrame: (callback) => setTimeout(() => callback(getPerformanceTimeMs(host))),
    cancelAnimationFrame: deleteTimer,
    clearInterval: deleteTimer,
    clearTimeout: deleteTimer,
    nativePerformanceNow: () => getPerformanceTimeMs(host),
    nativeRuntimeScheduler: createRuntimeScheduler(host)
  })
}

/** React's tasks run in order and never yield, because they take no virtual time. */
function createRuntimeScheduler (host) {
  function postSchedulerTask (task) {
    host.postTask(() => {
      const continuation = task.callback?.(false)
      if (!task.callback || typeof continuation !== 'function') return
      task.callback = continuation
      postSchedulerTask(task)
    })
    return task
  }

  const priorities = Object.entries(SCHEDULER_PRIORITIES).map(([name, value]) => [`unstable_${name}Priority`, value])
  return {
    ...Object.fromEntries(priorities),
    unstable_scheduleCallback: (_priority, callback) => postSchedulerTask({ callback }),
    unstable_cancelCallback: (task) => { task.callback = null },
    unstable_getCurrentPriorityLevel: () => SCHEDULER_PRIORITIES.Normal,
    unstable_now: () => getPerformanceTimeMs(host),
    unstable_requestPaint () {},
    unstable_shouldYield: () => false
  }
}
