import { createSlice, nanoid } from '@reduxjs/toolkit'

export const toastSlice = createSlice({
  name: 'toast',
  initialState: null,
  reducers: {
    toastShown: {
      prepare: ({ message, tone }) => ({ payload: { id: nanoid(), message, tone } }),
      reducer: (state, { payload }) => payload
    },
    toastDismissed: () => null
  }
})

export const { toastShown, toastDismissed } = toastSlice.actions
