/** For native methods that return nothing and whose effect no test observes. */
export const createNoOpMethods = (...methodNames) => Object.fromEntries(methodNames.map((name) => [name, () => {}]))
