import { createSlice } from '@reduxjs/toolkit'

export const exportSlice = createSlice({ name: 'export', initialState: {}, reducers: {} })
