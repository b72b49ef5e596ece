/**
 * One run of the app. After `kill`, its timers and listeners never fire, and its native calls have
 * no effect and never settle. While `isSuspended()` is true, timers wait for `fireOverdueTimers`.
 */
export function createAppProcess ({ clock, isSuspended = () => false }) {
  const killListeners = []
  const cancelByTimerId = new Map()
  const overdueByTimerId = new Map()
  let isAlive = true

  function bindListener (listener) {
    return (...parameters) => isAlive ? listener(...parameters) : undefined
  }

  function bindCall (call) {
    const run = async parameters => call(...parameters)
    return (...parameters) => new Promise((resolve, reject) => {
      if (isAlive) run(parameters).then(bindListener(resolve), bindListener(reject))
    })
  }

  function addTimer ({ callback, delayMs, isRepeating }) {
    if (!isAlive) return 0

    function fire () {
      overdueByTimerId.delete(timerId)
      if (!isRepeating) cancelByTimerId.delete(timerId)
      callback()
    }

    const handleDue = () => isSuspended() ? overdueByTimerId.set(timerId, fire) : fire()
    const timerId = isRepeating ? clock.setInterval(handleDue, delayMs) : clock.setTimeout(handleDue, delayMs)
    cancelByTimerId.set(timerId, isRepeating ? clock.clearInterval : clock.clearTimeout)
    return timerId
  }

  function removeTimer (timerId) {
    cancelByTimerId.get(timerId)?.(timerId)
    cancelByTimerId.delete(timerId)
    overdueByTimerId.delete(timerId)
  }

  return {
    isAlive: () => isAlive,
    bindListener,
    /** Makes `call` asynchronous and ties it to this process. */
    bindCall,

    /** Applies bindCall to every function of `module`. */
    bindModule (module) {
      return Object.fromEntries(Object.entries(module).map(([name, value]) => [name, typeof value === 'function' ? bindCall(value) : value]))
    },

    /** Adds `listener` to a mitt emitter until the kill, and returns a React Native subscription. */
    subscribe (emitter, eventName, listener) {
      const boundListener = bindListener(listener)
      const remove = () => emitter.off(eventName, boundListener)
      emitter.on(eventName, boundListener)
      killListeners.push(remove)
      return { remove }
    },

    /** The JavaScript timers of this process. */
    clock: {
      getEpochMs: clock.getEpochMs,
      getMonotonicMs: clock.getMonotonicMs,
      setTimeout: (callback, delayMs) => addTimer({ callback, delayMs, isRepeating: false }),
      clearTimeout: removeTimer,
      setInterval: (callback, delayMs) => addTimer({ callback, delayMs, isRepeating: true }),
      clearInterval: removeTimer
    },

    fireOverdueTimers () {
      if (!isSuspended()) overdueByTimerId.forEach(fire => fire())
    },

    onKill (listener) {
      if (isAlive) killListeners.push(listener)
      else listener()
    },

    kill () {
      isAlive = false
      for (const timerId of cancelByTimerId.keys()) removeTimer(timerId)
      for (const listener of killListeners.splice(0)) listener()
    }
  }
}
