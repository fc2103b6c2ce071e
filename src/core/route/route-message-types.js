export const ROUTE_MESSAGE_TYPES = {}
