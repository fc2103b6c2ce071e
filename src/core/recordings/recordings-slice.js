import { createSlice } from '@reduxjs/toolkit'

export const recordingsSlice = createSlice({ name: 'recordings', initialState: {}, reducers: {} })
