import { createSlice } from '@reduxjs/toolkit'

export const cameraSlice = createSlice({ name: 'camera', initialState: {}, reducers: {} })
