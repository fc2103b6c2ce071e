import { createSlice } from '@reduxjs/toolkit'

export const pairingSlice = createSlice({ name: 'pairing', initialState: {}, reducers: {} })
