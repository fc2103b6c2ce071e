// Projects. A project lists takes in order, and each take keeps its own edit.

import { createEntityAdapter, createSlice, weakMapMemoize } from '@reduxjs/toolkit'

import { selectTakeById } from '#core/library/takes/takes-slice.js'

const adapter = createEntityAdapter({ sortComparer: (left, right) => right.createdAt.localeCompare(left.createdAt) })

export const projectsSlice = createSlice({
  name: 'projects',
  initialState: adapter.getInitialState(),
  reducers: { setEntities: adapter.setMany, removeEntities: adapter.removeMany }
})

/** Newest first. */
export const { selectAll: selectAllProjects, selectById: selectProjectById } =
  adapter.getSelectors((state) => state.projects)

/**
 * @typedef {object} Composition What the Editor opens and exports: a project, or one take.
 * @property {string} id
 * @property {object | null} project
 * @property {object[]} takes In order. A take that was deleted is left out.
 */

const createComposition = weakMapMemoize((project, ...takes) => ({ id: (project ?? takes[0]).id, project, takes }))

/** `id` is that of a take or a project. @returns {Composition | undefined} */
export function selectComposition (state, id) {
  const project = selectProjectById(state, id) ?? null
  const takes = (project?.takeIds ?? [id]).flatMap((takeId) => selectTakeById(state, takeId) ?? [])
  return project || takes.length > 0 ? createComposition(project, ...takes) : undefined
}
