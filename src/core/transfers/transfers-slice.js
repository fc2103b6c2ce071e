import { createSlice } from '@reduxjs/toolkit'

export const transfersSlice = createSlice({ name: 'transfers', initialState: {}, reducers: {} })
