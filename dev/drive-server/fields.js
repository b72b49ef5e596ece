// The `fields` parameter: `a,b`, `a/b`, `a(b,c)` and `*`. Schemas and selections are trees whose leaves are `true`.

import { ApiError } from './responses.js'

const ANY_KEYS = Symbol('anyKeys')

const createLeaves = (...names) => Object.fromEntries(names.map(name => [name, true]))

const FILE_SCHEMA = {
  ...createLeaves('kind', 'id', 'name', 'mimeType', 'description', 'parents', 'size', 'md5Checksum'),
  ...createLeaves('createdTime', 'modifiedTime', 'trashed', 'explicitlyTrashed'),
  appProperties: ANY_KEYS
}

export const RESOURCE_TYPES = {
  file: { schema: FILE_SCHEMA, defaultFields: 'kind,id,name,mimeType' },
  fileList: {
    schema: { ...createLeaves('kind', 'nextPageToken', 'incompleteSearch'), files: FILE_SCHEMA },
    defaultFields: 'kind,nextPageToken,incompleteSearch,files(kind,id,name,mimeType)'
  },
  generatedIds: { schema: createLeaves('kind', 'space', 'ids'), defaultFields: '*' },
  about: {
    schema: { kind: true, user: createLeaves('displayName', 'emailAddress', 'permissionId'), storageQuota: createLeaves('limit', 'usage') },
    defaultFields: ''
  }
}

function parseSelection (text, rootSchema) {
  const tokens = text.match(/\w+|\S/g) ?? []

  function throwInvalidSelection () {
    throw new ApiError(400, 'invalidParameter', `Invalid field selection "${text}"`)
  }

  function acceptToken (token) {
    return tokens[0] === token && Boolean(tokens.shift())
  }

  function parseField (schema, selection) {
    const name = tokens.shift()
    if (name !== '*' && schema !== ANY_KEYS && !Object.hasOwn(schema, name)) throwInvalidSelection()
    const childSchema = schema[name] ?? {}
    const childSelection = { ...selection[name] }
    if (acceptToken('/')) {
      selection[name] = parseField(childSchema, childSelection)
    } else if (acceptToken('(')) {
      selection[name] = parseList(childSchema, childSelection)
      if (!acceptToken(')')) throwInvalidSelection()
    } else {
      selection[name] = true
    }
    return selection
  }

  function parseList (schema, selection) {
    do {
      parseField(schema, selection)
    } while (acceptToken(','))
    return selection
  }

  const selection = parseList(rootSchema, {})
  if (tokens.length > 0) throwInvalidSelection()
  return selection
}

function applySelection (value, selection) {
  if (value === undefined || selection === true || selection['*']) return value
  if (Array.isArray(value)) return value.map(item => applySelection(item, selection))
  return Object.fromEntries(Object.keys(selection).map(name => [name, applySelection(value[name], selection[name])]))
}

/** Returns a function that reduces a resource to the query's `fields`. An invalid selection throws at once. */
export function createFieldFilter (query, { schema, defaultFields }) {
  const selection = parseSelection(query.get('fields') ?? defaultFields, schema)
  return resource => applySelection(resource, selection)
}
