// What a take or a composition is called.

export const getTakeName = ({ name, number }) => name ?? `Take ${number}`

export const getCompositionName = ({ project, takes }) => project?.name ?? getTakeName(takes[0])
