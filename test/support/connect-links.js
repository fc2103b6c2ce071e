/** Resolves to the initiator's and the responder's end of a new connection between two fake Links. */
export const connectLinks = (initiatorLink, responderLink) => Promise.all([
  initiatorLink.connect({ address: responderLink.address }),
  new Promise((resolve) => responderLink.advertise({ advertisement: {}, onConnection: resolve }))
])
