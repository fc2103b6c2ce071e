// JSI's native state: a native value attached to a JavaScript object, which JavaScript cannot read.

const nativeStates = new WeakMap()

export const getNativeState = (object) => nativeStates.get(object)

/** Returns `object`. */
export function setNativeState (object, nativeState) {
  nativeStates.set(object, nativeState)
  return object
}
