import * as v from 'valibot'
import { parse, YAMLError } from 'yaml'

export class ContentError extends Error {}

function describeIssue(issue: v.BaseIssue<unknown>): string {
  const place = (issue.path ?? []).map(({ key, value }) =>
    typeof key === 'number' && v.is(v.object({ id: v.string() }), value) ? `item ${value.id}` : String(key),
  )
  const unknownField = issue.expected === 'never' && issue.type === 'strict_object'
  const reason = unknownField
    ? 'is not a known field'
    : issue.input === undefined
      ? 'is missing'
      : issue.message
  return `${place.join(' > ')}: ${reason}`
}

/** Reads YAML in which every value is text (so "no" and "1" stay as typed), or says where and why it can't. */
export function readYaml<S extends v.GenericSchema>(
  name: string,
  source: string,
  schema: S,
): v.InferOutput<S> {
  try {
    return v.parse(schema, parse(source, { schema: 'failsafe' }))
  } catch (error) {
    if (error instanceof YAMLError) throw new ContentError(`${name}: ${error.message}`)
    if (!v.isValiError(error)) throw error
    throw new ContentError(error.issues.map((issue) => `${name}: ${describeIssue(issue)}`).join('\n'))
  }
}
