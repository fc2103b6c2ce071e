// Converts values between Node's realm, where the fakes run, and an app's `vm` context, as JSI converts them between
// native code and JavaScript. `instanceof` and plain-object checks then hold on both sides.

import { types } from 'node:util'

import { getNativeState } from './native-state.js'

const isPrimitive = (value) => value === null || (typeof value !== 'object' && typeof value !== 'function')
const isPlainObject = (value) => Object.getPrototypeOf(Object.getPrototypeOf(value) ?? Object.prototype) === null

function copyEntries (target, source, convertValue) {
  for (const key of Object.keys(source)) target[key] = convertValue(source[key])
  return target
}

/** `postTask` queues a callback on the app's JavaScript thread. */
export function createRealmBridge ({ global, postTask, isRunning }) {
  const { Array: AppArray, Error: AppError, Object: AppObject, Promise: AppPromise, Uint8Array: AppBytes } = global
  const appValues = new WeakMap()
  const nativeValues = new WeakMap()

  /** From now on, each of the two values converts to the other. */
  function linkValues (nativeValue, appValue) {
    appValues.set(nativeValue, appValue)
    nativeValues.set(appValue, nativeValue)
  }

  const wrapNativeFunction = (nativeFunction, receiver) => (...args) => {
    try {
      return convertToApp(nativeFunction.apply(receiver, args.map(convertToNative)))
    } catch (error) {
      throw convertToApp(error)
    }
  }

  function convertToApp (value) {
    if (isPrimitive(value) || nativeValues.has(value)) return value
    if (value instanceof Function && !appValues.has(value)) linkValues(value, wrapNativeFunction(value))
    if (appValues.has(value)) return appValues.get(value)
    if (!(value instanceof Object)) return value

    if (Array.isArray(value)) return AppArray.from(value, convertToApp)
    if (value instanceof ArrayBuffer) return new AppBytes(new Uint8Array(value)).buffer
    if (types.isTypedArray(value)) return new global[value[Symbol.toStringTag]](value)
    if (value instanceof Error) {
      return copyEntries(Object.assign(new AppError(value.message), { stack: value.stack }), value, convertToApp)
    }
    if (value instanceof Promise) {
      return new AppPromise((resolve, reject) => value.then(
        (result) => postTask(() => resolve(convertToApp(result))),
        (error) => postTask(() => reject(convertToApp(error)))
      ))
    }
    return isPlainObject(value) ? copyEntries(new AppObject(), value, convertToApp) : value
  }

  function convertToNative (value) {
    if (isPrimitive(value) || appValues.has(value) || getNativeState(value)) return value
    if (typeof value === 'function' && !nativeValues.has(value)) {
      linkValues((...args) => isRunning() ? convertToNative(value(...args.map(convertToApp))) : undefined, value)
    }
    if (nativeValues.has(value)) return nativeValues.get(value)

    if (Array.isArray(value)) return Array.from(value, convertToNative)
    return isPlainObject(value) ? copyEntries({}, value, convertToNative) : value
  }

  /**
   * Links `members` to a proxy that converts at each access, and returns `members`. On Hermes every key is `in` a JSI
   * host object, which is how react-native-worklets recognises one; a Nitro object is not a host object.
   */
  function exposeObject (members, { isHostObject, getUnknownMember }) {
    const methods = new WeakMap()
    linkValues(members, new Proxy(Object.create(new AppObject()), {
      has: (_, key) => isHostObject || key in members,
      set: (_, key, value) => Reflect.set(members, key, convertToNative(value)),
      get (_, key) {
        if (!(key in members)) return getUnknownMember(key)
        const member = members[key]
        if (!(member instanceof Function) || appValues.has(member)) return convertToApp(member)
        if (!methods.has(member)) methods.set(member, wrapNativeFunction(member, members))
        return methods.get(member)
      }
    }))
    return members
  }

  return { convertToApp, convertToNative, exposeObject, linkValues }
}
