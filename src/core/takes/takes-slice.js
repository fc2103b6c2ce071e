import { createSlice } from '@reduxjs/toolkit'

export const takesSlice = createSlice({ name: 'takes', initialState: {}, reducers: {} })
