const NESTING_DEPTH = 20_000;

/** Stands for an array that is nested too deeply for JSON.stringify. */
export const DEEPLY_NESTED_ARRAY = '<deeply nested array>';

function resolveSchema(document, schema) {
  return schema.$ref ? document.components.schemas[schema.$ref.split('/').at(-1)] : schema;
}

/** Lists the body itself, its properties at every depth, and the first item of each array. */
function listBodyFields(document, reference, keys = []) {
  const schema = resolveSchema(document, reference);
  const children = schema.items ? [[0, schema.items]] : Object.entries(schema.properties ?? {});
  return [
    { location: 'body', keys, schema },
    ...children.flatMap(([key, child]) => listBodyFields(document, child, [...keys, key])),
  ];
}

function listFields(document, { parameters = [], requestBody }) {
  const bodySchema = requestBody?.content['application/json']?.schema;
  const hasBodyFields = bodySchema && resolveSchema(document, bodySchema).properties;
  return [
    ...parameters.map(({ in: location, name, schema }) => ({ location, keys: [name], schema })),
    ...(hasBodyFields ? listBodyFields(document, bodySchema) : []),
  ];
}

/** Lists the operations that take input. A field is `{location, keys, schema}`. */
export function listOperations(document) {
  return Object.entries(document.paths)
    .flatMap(([pathTemplate, operations]) =>
      Object.entries(operations).map(([method, operation]) => ({
        method,
        pathTemplate,
        operationId: operation.operationId,
        fields: listFields(document, operation),
      })),
    )
    .filter(({ fields }) => fields.length > 0);
}

function replaceValue(container, [key, ...otherKeys], value) {
  if (key === undefined) {
    return value;
  }
  const child = replaceValue(container?.[key], otherKeys, value);
  return Array.isArray(container) ? container.with(key, child) : { ...container, [key]: child };
}

export function replaceField(request, { location, keys }, value) {
  return replaceValue(request, [location, ...keys], value);
}

/** Escapes every byte of a text or a Buffer. */
function percentEncode(value) {
  return Buffer.from(value).toString('hex').replace(/../g, '%$&');
}

function encodeJson(body) {
  const nestedArray = '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH);
  return JSON.stringify(body)?.replace(`"${DEEPLY_NESTED_ARRAY}"`, nestedArray);
}

/** The body is sent as JSON unless `header` names a Content-Type. */
export function sendRequest({ method, pathTemplate }, { caller, path, query = {}, header = {}, body }) {
  const pathname = pathTemplate.replace(/\{(\w+)\}/g, (_, name) => percentEncode(path[name]));
  const search = Object.entries(query).map(([name, value]) => `${name}=${percentEncode(value)}`);
  const encodedBody = header['Content-Type'] ? body : encodeJson(body);
  return caller.request(method, `${pathname}?${search.join('&')}`, encodedBody && Buffer.from(encodedBody), {
    'Content-Type': 'application/json',
    ...header,
  });
}
