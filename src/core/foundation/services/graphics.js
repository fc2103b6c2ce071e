/**
 * The `graphics` service: Skia, loaded on first use so that it costs nothing until a monitoring tool needs it.
 *
 * @typedef {object} Graphics
 * @property {() => Promise<typeof import('@shopify/react-native-skia')>} loadSkia Resolves with the library's exports.
 */

export {}
