export const ROUTE_TEXTS = {}
