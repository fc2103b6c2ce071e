// The `watch` service on react-native-watch-connectivity. A WatchConnectivity message is a property list, which has no
// null, so each request and reply is one JSON string.

/** `watchEvents` is the library's export, or null on a platform without it. */
export const createPhoneWatch = ({ watchEvents }) => ({
  onRequest (handler) {
    if (!watchEvents) return () => {}
    // `sendReply` is null for a message that expects no reply, which the watch app never sends.
    return watchEvents.addListener('message', async (message, sendReply) => {
      if (sendReply) sendReply({ json: await handler(message.json) })
    })
  }
})
