import { createSlice } from '@reduxjs/toolkit'

export const deviceStatusSlice = createSlice({ name: 'deviceStatus', initialState: {}, reducers: {} })
