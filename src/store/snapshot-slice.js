import { createSlice } from '@reduxjs/toolkit'

/** A slice that holds the latest value of state that a service or the database owns. */
export function createSnapshotSlice (name, initialState) {
  return createSlice({ name, initialState, reducers: { updated: (state, { payload }) => payload } })
}
