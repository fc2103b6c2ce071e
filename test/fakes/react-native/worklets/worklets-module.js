// react-native-worklets' native module, after JSIWorkletsModuleProxy.cpp.

import { getNativeState } from '../native-state.js'
import { createNoOpMethods } from '../no-op-methods.js'
import { createReference, createSerializers, deserializeValue, retainValue } from './serializables.js'
import { createWorkletRuntime, RUNTIME_KINDS } from './worklet-runtime.js'

/** Shareables live in one runtime, and synchronizables in native memory. */
function createSharedMemoryMethods (callerRuntime) {
  function getSynchronizableValue (reference) {
    const { value, isFixed } = getNativeState(reference)
    return isFixed ? value : deserializeValue(value, callerRuntime)
  }
  const setSynchronizableValue = (reference, value) => { getNativeState(reference).value = value }

  return {
    ...createNoOpMethods('synchronizableLock', 'synchronizableUnlock'),
    synchronizableGetBlocking: getSynchronizableValue,
    synchronizableGetDirty: getSynchronizableValue,
    synchronizableSetBlocking: setSynchronizableValue,
    synchronizableSetDirty: setSynchronizableValue,

    createSynchronizable (value, isFixed) {
      const createValue = (runtime) => runtime.global.__synchronizableUnpacker(createReference(runtime, state), isFixed)
      const state = { createValue, isFixed, value }
      return createReference(callerRuntime, state)
    },

    createShareable (hostRuntimeId, initialValue, _isInitializedSynchronously, decorateHost, decorateGuest) {
      const getHostValue = retainValue((runtime) => runtime.global.__shareableHostUnpacker(
        deserializeValue(initialValue, runtime), deserializeValue(decorateHost, runtime)
      ))
      const createValue = (runtime) => runtime.id === hostRuntimeId
        ? getHostValue(runtime)
        : runtime.global.__shareableGuestUnpacker(
          hostRuntimeId, createReference(runtime, { createValue }), deserializeValue(decorateGuest, runtime)
        )
      return createReference(callerRuntime, { createValue })
    }
  }
}

/** Returns the UI runtime. */
export function registerWorklets (host) {
  const { global, postTask } = host
  const appRuntime = { id: RUNTIME_KINDS.reactNative, global, postTask, Array: global.Array, Object: global.Object }
  const uiRuntime = createWorkletRuntime(host, { id: RUNTIME_KINDS.ui, name: 'UI' })
  const runtimes = new Map()
  const customSerializers = []
  let unpackerSources

  function addCustomSerializer (runtime, references) {
    const [determine, pack, unpack] = references.map((reference) => deserializeValue(reference, runtime))
    runtime.global.__customSerializationRegistry.push({ determine, pack, unpack })
  }

  function startRuntime (runtime) {
    runtimes.set(runtime.id, runtime)
    runtime.global.__workletsModuleProxy = createModuleProxy(runtime)
    for (const [name, serializer] of Object.entries(createSerializers(runtime))) runtime.global[`_${name}`] = serializer
    for (const code of unpackerSources) runtime.evaluateCode(code)()
    for (const references of customSerializers) addCustomSerializer(runtime, references)
  }

  function callFunction (runtime, reference, args) {
    return deserializeValue(reference, runtime)(...args ? deserializeValue(args, runtime) : [])
  }

  const scheduleFunction = (runtime, reference, args) => runtime.postTask(() => callFunction(runtime, reference, args))

  function createModuleProxy (callerRuntime) {
    const runWorkletSync = (runtime, worklet) => deserializeValue(callFunction(runtime, worklet), callerRuntime)

    return {
      ...createSerializers(callerRuntime),
      ...createSharedMemoryMethods(callerRuntime),
      getStaticFeatureFlag: () => false,
      getUIRuntimeHolder: () => ({}),
      getUISchedulerHolder: () => ({}),
      // The arguments are a code, location and source map for each unpacker.
      loadUnpackersWithCode: (...args) => { unpackerSources = args.filter((_, index) => index % 3 === 0) },
      reportFatalErrorOnJS: (message, stack) => host.reportCrash(Object.assign(new Error(message), { stack })),
      runOnRuntimeSyncWithId: (runtimeId, worklet) => runWorkletSync(runtimes.get(runtimeId), worklet),
      runOnUISync: (worklet) => runWorkletSync(uiRuntime, worklet),
      scheduleOnRN: (remoteFunction, args) => scheduleFunction(appRuntime, remoteFunction, args),
      scheduleOnRuntime: ({ runtimeId }, worklet) => scheduleFunction(runtimes.get(runtimeId), worklet),
      scheduleOnRuntimeWithId: (runtimeId, worklet) => scheduleFunction(runtimes.get(runtimeId), worklet),

      scheduleOnUI: (worklets, argumentLists) => uiRuntime.postTask(() => {
        const args = deserializeValue(argumentLists, uiRuntime)
        deserializeValue(worklets, uiRuntime).forEach((worklet, index) => worklet(...args[index]))
      }),

      registerCustomSerializable (determine, pack, unpack) {
        customSerializers.push([determine, pack, unpack])
        for (const runtime of runtimes.values()) addCustomSerializer(runtime, customSerializers.at(-1))
      },

      createWorkletRuntime (name, initializer) {
        const runtime = createWorkletRuntime(host, { id: RUNTIME_KINDS.ui + runtimes.size, name })
        startRuntime(runtime)
        callFunction(runtime, initializer)
        return host.bridge.convertToApp(host.createHostObject('WorkletRuntime', { name, runtimeId: runtime.id }))
      }
    }
  }

  host.registerModule('WorkletsModule', {
    start: () => startRuntime(uiRuntime),
    installTurboModule () {
      Object.assign(global, {
        __RUNTIME_KIND: appRuntime.id, __workletsModuleProxy: createModuleProxy(appRuntime), _WORKLET: false
      })
      return true
    }
  })
  return uiRuntime
}
