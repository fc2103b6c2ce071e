import { createSlice } from '@reduxjs/toolkit'

export const devicesSlice = createSlice({ name: 'devices', initialState: {}, reducers: {} })
