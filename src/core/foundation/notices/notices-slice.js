// Notices shown over any screen. Each is an error or event code that views turn into text.

import { createSlice } from '@reduxjs/toolkit'

export const noticesSlice = createSlice({
  name: 'notices',
  initialState: [],
  reducers: {
    addNotice: (notices, { payload }) => [
      ...notices.filter(({ id }) => id !== payload.id),
      { ...notices.find(({ id }) => id === payload.id), ...payload }
    ],
    removeNotice: (notices, { payload: noticeId }) => notices.filter(({ id }) => id !== noticeId)
  }
})

export const selectNotices = (state) => state.notices
