// Restrictions that a wrapper of `mediaStore` puts on its files. Features plan their work from them, and need not know
// which wrapper set them. The initial state describes a store without a wrapper.

import { createSlice } from '@reduxjs/toolkit'

export const storagePolicySlice = createSlice({
  name: 'storagePolicy',
  initialState: {
    /** The bytes of free space that each byte of a new recording uses. */
    spaceFactor: 1,
    /** By path: why the file cannot be read now. */
    readBlockers: {},
    /** `{ code, params }` for each phone of the shoot that could not store the next take as the wrapper requires. */
    shootProblems: [],
    /** `{ code, params }` while the wrapper cannot do its work on this phone, or null. */
    localProblem: null
  },
  reducers: { setPolicy: (policy, { payload }) => payload }
})

export const selectStoragePolicy = (state) => state.storagePolicy
export const selectReadBlocker = (state, path) => state.storagePolicy.readBlockers[path] ?? null
export const selectStorageShootProblems = (state) => state.storagePolicy.shootProblems
