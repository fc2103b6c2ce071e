import { createContext, use } from 'react'

export const SimulatorContext = createContext(null)

export const useSimulator = () => use(SimulatorContext)
