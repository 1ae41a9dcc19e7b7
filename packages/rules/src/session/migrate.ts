/**
 * A session as format 1 stored it, in the fields of format 2. It is not validated here.
 * Format 1 gave every kind of session all of the plan's fields, with null in those that it didn't use.
 */
export function sessionFromFormat1(data: unknown): unknown {
  if (typeof data !== 'object' || data === null) return data
  const { topicId, level, grade, held, hintAsked, ...rest } = data as Record<string, unknown>
  const plan = Object.entries({ topicId, level, grade }).filter(([, value]) => value !== null)
  return {
    ...rest,
    ...Object.fromEntries(plan),
    selected: held,
    help: hintAsked ? 'hint' : null,
    clued: [],
    firstTries: [],
    lessonAt: null,
  }
}
