// One use of Firebase. The SDK is loaded on first use, and each connection is a Firebase app of its own, so closing it
// leaves no stream, timer or retry behind.

import { AppError } from '#core/foundation/common/app-error.js'

/**
 * @typedef {object} FirebaseSettings The project's web app configuration.
 * @property {string} projectId Empty in a build without seat loans.
 * @property {string} [apiKey]
 * @property {string} [appId]
 * @property {Record<'firestore' | 'functions', { host: string, port: number }>} [emulators]
 */

let connectionCount = 0

/** @param {FirebaseSettings} settings */
export async function openFirebaseConnection ({ emulators, ...options }) {
  if (!options.projectId) throw new AppError('seat-loan/not-configured', 'the Firebase setting projectId is empty')
  const { initializeApp, deleteApp } = await import('firebase/app')
  const { getFunctions, connectFunctionsEmulator, httpsCallable } = await import('firebase/functions')
  const { getFirestore, connectFirestoreEmulator, doc, onSnapshot } = await import('firebase/firestore')

  const app = initializeApp(options, { name: `seat-loans-${++connectionCount}`, automaticDataCollectionEnabled: false })
  const functions = getFunctions(app)
  const firestore = getFirestore(app)
  if (emulators) {
    connectFunctionsEmulator(functions, emulators.functions.host, emulators.functions.port)
    connectFirestoreEmulator(firestore, emulators.firestore.host, emulators.firestore.port)
  }

  return {
    callFunction: async (name, request) => (await httpsCallable(functions, name)(request)).data,
    subscribeToDocument: (path, observer) => onSnapshot(doc(firestore, path), observer),
    close: () => deleteApp(app)
  }
}
