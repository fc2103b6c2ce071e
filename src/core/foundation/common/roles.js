// The roles that a device can have in a shoot.

export const HOST_ROLES = ['lead', 'deck']
export const MEMBER_ROLES = ['camera', 'remote']
export const PHONE_ROLES = [...HOST_ROLES, ...MEMBER_ROLES]
export const PEER_ROLES = [...PHONE_ROLES, 'desktop']

export const isHostRole = (role) => HOST_ROLES.includes(role)
