// Gives views the controllers and services of the running app.

import { createContext, use } from 'react'

export const RuntimeContext = createContext(null)

export const useControllers = () => use(RuntimeContext).controllers
export const useServices = () => use(RuntimeContext).services
