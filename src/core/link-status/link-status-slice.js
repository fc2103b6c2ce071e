import { createSlice } from '@reduxjs/toolkit'

export const linkStatusSlice = createSlice({ name: 'linkStatus', initialState: {}, reducers: {} })
