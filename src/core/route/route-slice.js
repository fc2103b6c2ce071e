import { createSlice } from '@reduxjs/toolkit'

export const routeSlice = createSlice({ name: 'route', initialState: {}, reducers: {} })
