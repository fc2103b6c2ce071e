/**
 * The `watch` service: requests from the watch app that the system has paired with this phone.
 *
 * @typedef {object} Watch
 * @property {(handler: (requestJson: unknown) => Promise<string>) => () => void} onRequest `handler` resolves to the
 *   reply's JSON and never rejects. A request can arrive any time after it was sent. A device without a watch gets
 *   none.
 */

export {}
