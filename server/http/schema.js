// Building blocks for the JSON Schemas of replies. A reply holds only what its schema lists.

export const text = { type: "string" };
export const integer = { type: "integer" };
export const number = { type: "number" };
export const boolean = { type: "boolean" };
export const uuid = { type: "string", format: "uuid" };
export const timestamp = { type: "string", format: "date-time" };
export const noContent = { type: "null", description: "Done" };

export const oneOf = (values) => ({ type: "string", enum: [...values] });
export const listOf = (items) => ({ type: "array", items });
export const nullable = (schema) => ({ ...schema, nullable: true });

/** An object that always has every key of `properties`, and may have those of `optional`. */
export const object = (properties, optional = {}) => ({
  type: "object",
  required: Object.keys(properties),
  properties: { ...properties, ...optional },
});

/** A reply that is a file of the given media type. */
export const file = (mediaType) => ({
  description: "The file",
  content: { [mediaType]: { schema: { type: "string", format: "binary" } } },
});
