// Shallow transformations of plain objects. Each returns a new object.

export const mapValues = (object, mapValue) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, mapValue(value, key)]))

/** The result has its keys in the order of `names`, and omits those whose value is undefined. */
export const pickProperties = (object, names) =>
  Object.fromEntries(names.filter((name) => object[name] !== undefined).map((name) => [name, object[name]]))
