import { createSlice } from '@reduxjs/toolkit'

export const membershipSlice = createSlice({ name: 'membership', initialState: {}, reducers: {} })
