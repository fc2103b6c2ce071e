// How react-native-worklets copies values between runtimes, after its Common/cpp/worklets/SharedItems. A reference is
// a JavaScript object whose native state has `createValue(runtime)`.

import { getNativeState, setNativeState } from '../native-state.js'

/** Returns the value of `reference` in `runtime`. */
export const deserializeValue = (reference, runtime) => getNativeState(reference).createValue(runtime)

/** A retained value is created once in each runtime. */
export function retainValue (createValue) {
  const values = new Map()
  return (runtime) => {
    if (!values.has(runtime)) values.set(runtime, createValue(runtime))
    return values.get(runtime)
  }
}

export const createReference = (runtime, serializable) =>
  setNativeState(Object.assign(new runtime.Object(), { __serializableRef: true }), serializable)

// A sparse array has no reference at a hole.
const deserializeArray = (references, runtime) =>
  runtime.Array.from(references, (reference) => reference && deserializeValue(reference, runtime))

function deserializeObject (references, runtime) {
  const object = new runtime.Object()
  for (const key in references) object[key] = deserializeValue(references[key], runtime)
  return object
}

/** Returns the `createSerializable…` methods of the module proxy of `sourceRuntime`. */
export function createSerializers (sourceRuntime) {
  const serializeValue = (createValue, isRetained) =>
    createReference(sourceRuntime, { createValue: isRetained ? retainValue(createValue) : createValue })
  const serializeConstant = (value) => serializeValue(() => value)

  function serializeObject (references, isRetained, source) {
    const nativeState = getNativeState(source)
    return serializeValue((runtime) => {
      const object = deserializeObject(references, runtime)
      return nativeState ? setNativeState(object, nativeState) : object
    }, isRetained)
  }

  const serializeWorklet = (references, isRetained) =>
    serializeValue((runtime) => runtime.global.__valueUnpacker(deserializeObject(references, runtime)), isRetained)

  /** In another runtime the function throws when called, and can only be scheduled. */
  function serializeRemoteFunction (remoteFunction, name) {
    const createValue = (runtime) => runtime === sourceRuntime
      ? remoteFunction
      : setNativeState(runtime.global.__remoteFunctionUnpacker(name), { createValue })
    return serializeValue(createValue)
  }

  return {
    createSerializableBigInt: serializeConstant,
    createSerializableBoolean: serializeConstant,
    createSerializableHostObject: serializeConstant,
    createSerializableNumber: serializeConstant,
    createSerializableString: serializeConstant,
    createSerializableNull: () => serializeConstant(null),
    createSerializableUndefined: () => serializeConstant(undefined),
    createSerializableNonWorkletFunction: serializeRemoteFunction,
    createSerializableObject: serializeObject,
    createSerializableSynchronizable: (synchronizable) => synchronizable,
    createSerializableWorklet: serializeWorklet,
    createSerializableArray: (references, isRetained) =>
      serializeValue((runtime) => deserializeArray(references, runtime), isRetained),
    createSerializableError: (name, message, stack) =>
      serializeValue(({ global }) => Object.assign(new global.Error(message), { name, stack })),
    createSerializableMap: (keys, values) => serializeValue((runtime) =>
      new runtime.global.Map(keys.map((key, index) => deserializeArray([key, values[index]], runtime)))),
    createSerializableRegExp: (pattern, flags) => serializeValue(({ global }) => new global.RegExp(pattern, flags)),
    createSerializableSet: (values) =>
      serializeValue((runtime) => new runtime.global.Set(deserializeArray(values, runtime))),
    createCustomSerializable: (reference, typeId) => serializeValue((runtime) =>
      runtime.global.__customSerializableUnpacker(deserializeValue(reference, runtime), typeId)),

    createSerializableLEGACY (references, source) {
      return references.__workletHash ? serializeWorklet(references) : serializeObject(references, false, source)
    }
  }
}
