// The native modules and Nitro objects of one app process. A member that no fake implements throws, and is also
// reported as a crash, so that a `catch` in the app cannot hide it.

import assert from 'node:assert/strict'

// Keys that the language, React and the worklets serializer probe on any object.
const isProbedKey = (key) => typeof key === 'symbol' || /^(then$|toJSON$|__|\$\$)/.test(key)

export function createModuleRegistry ({ platform, bridge, emitEvent, reportCrash }) {
  const modules = new Map()
  const hybridObjectFactories = new Map()
  const hybridObjects = new WeakSet()

  function throwCrash (message) {
    const error = new Error(message)
    reportCrash(error)
    throw error
  }

  const throwUnknownMember = (name, key) => throwCrash(`native member ${name}.${key} is not implemented on ${platform}`)

  const exposeStrictObject = (name, members, isHostObject) => bridge.exposeObject(members, {
    isHostObject,
    getUnknownMember: (key) => isProbedKey(key) ? undefined : throwUnknownMember(name, key)
  })

  function createHybridObject (name, members) {
    const defaults = {
      name, equals: (other) => other === members, dispose () {}, toString: () => `[HybridObject ${name}]`
    }
    for (const key of Object.keys(defaults)) if (!Object.hasOwn(members, key)) members[key] = defaults[key]
    hybridObjects.add(members)
    return exposeStrictObject(name, members, false)
  }

  function registerModule (name, members) {
    members.addListener ??= () => {}
    members.removeListeners ??= () => {}
    members.getConstants ??= () => ({})
    modules.set(name, bridge.exposeObject(members, {
      isHostObject: true,
      getUnknownMember (key) {
        if (isProbedKey(key)) return undefined
        const constants = members.getConstants()
        return key in constants ? bridge.convertToApp(constants[key]) : () => throwUnknownMember(name, key)
      }
    }))
  }

  /** Registers one of the app's own modules. Only what its descriptor lists can be called or emitted. */
  function registerAppModule ({ name, platforms, methods, syncMethods = {}, events = [] }, implementation) {
    let listenerCount = 0
    const members = {
      addListener (eventName) {
        if (!events.includes(eventName)) throwCrash(`${name} has no event ${eventName}`)
        listenerCount++
      },
      removeListeners (count) { listenerCount -= count }
    }
    for (const [methodName, parameterNames] of Object.entries({ ...methods, ...syncMethods })) {
      const callMethod = (args) => implementation[methodName](...args)
      members[methodName] = (...args) => {
        if (!implementation[methodName]) throwUnknownMember(name, methodName)
        if (args.length !== parameterNames.length) {
          throwCrash(`${name}.${methodName} takes (${parameterNames}), but received ${args.length} arguments`)
        }
        return methodName in syncMethods ? callMethod(args) : new Promise((resolve) => resolve(callMethod(args)))
      }
    }
    if (platforms.includes(platform)) registerModule(name, members)

    return {
      // RCTEventEmitter.m drops an event while its module has no listener.
      emitEvent (eventName, body) {
        assert.ok(events.includes(eventName), `${name} has no event ${eventName}`)
        if (platform === 'android' || listenerCount > 0) emitEvent(eventName, body)
      }
    }
  }

  return {
    createHybridObject,
    hybridObjectFactories,
    registerAppModule,
    registerModule,
    createHostObject: (name, members) => exposeStrictObject(name, members, true),
    isHybridObject: (value) => hybridObjects.has(value),
    registerHybridObject: (name, createObject) => { hybridObjectFactories.set(name, createObject) },
    /** Returns the module as the app sees it, or null. */
    getModule: (name) => bridge.convertToApp(modules.get(name) ?? null)
  }
}
