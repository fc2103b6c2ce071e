/** The error with which a native module's promise rejects. */
export const createNativeError = (code, message, fields) => Object.assign(new Error(message), { code, ...fields })
