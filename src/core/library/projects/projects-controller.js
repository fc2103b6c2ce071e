// The only writer of Project records. Nothing here changes or removes a take.

import { normalizeLabel } from '#core/foundation/common/text.js'
import { createUuid } from '#core/foundation/common/uuid.js'
import { getIsoDate } from '#core/foundation/services/clock.js'
import { createPersistedCollection } from '#core/foundation/storage/persisted-collection.js'
import { MAX_NAME_LENGTH } from '#core/library/takes/take-format.js'
import { selectTakeById } from '#core/library/takes/takes-slice.js'

import { findJoinProblem, PROJECT_FORMAT } from './project.js'
import { projectsSlice, selectAllProjects, selectProjectById } from './projects-slice.js'

const PROJECT_COLLECTION =
  { keyPrefix: 'project/', format: PROJECT_FORMAT, selectById: selectProjectById, actions: projectsSlice.actions }

export function createProjectsController ({ store, clock, crypto, recordStore, notices }) {
  const collection = createPersistedCollection({ store, clock, recordStore, notices, ...PROJECT_COLLECTION })

  /** An unknown `projectId` changes nothing. */
  async function updateProject (projectId, changes) {
    const project = selectProjectById(store.getState(), projectId)
    if (project) await collection.saveEntity({ ...project, ...changes })
  }

  /** Returns the distinct ids of stored takes among `takeIds`. Returns null if there is none, or after a refusal. */
  function validateTakeIds (takeIds) {
    const attempt = notices.startAttempt('join')
    const takes = [...new Set(takeIds)].flatMap((takeId) => selectTakeById(store.getState(), takeId) ?? [])
    const problem = findJoinProblem(takes)
    if (problem) attempt.showNotice(problem.code, problem.params)
    return problem || takes.length === 0 ? null : takes.map(({ id }) => id)
  }

  function createDefaultName () {
    const usedNames = new Set(selectAllProjects(store.getState()).map(({ name }) => name))
    let number = usedNames.size + 1
    while (usedNames.has(`Project ${number}`)) number++
    return `Project ${number}`
  }

  return {
    initialize: collection.loadEntities,
    dispose: collection.dispose,
    removeProject: collection.removeEntity,

    /** Resolves to the new project's id, or to null if the takes are refused. */
    async joinTakes (requestedIds) {
      const takeIds = validateTakeIds(requestedIds)
      if (!takeIds) return null
      const project = { id: createUuid(crypto), name: createDefaultName(), createdAt: getIsoDate(clock), takeIds }
      await collection.saveEntity(project)
      return project.id
    },

    /** Adds, reorders and removes takes. */
    async setProjectTakes (projectId, requestedIds) {
      const takeIds = validateTakeIds(requestedIds)
      if (takeIds) await updateProject(projectId, { takeIds })
    },

    /** An empty name changes nothing. */
    async renameProject (projectId, requestedName) {
      const name = normalizeLabel(requestedName, MAX_NAME_LENGTH)
      if (name) await updateProject(projectId, { name })
    },

    markExported: (projectId, { exportedAt, signature }) =>
      updateProject(projectId, { exportedAt, exportSignature: signature })
  }
}
