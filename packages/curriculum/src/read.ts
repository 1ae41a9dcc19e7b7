import * as v from 'valibot'
import { LineCounter, parseDocument, visit, type Document } from 'yaml'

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

/** A file's text. Only UTF-8 is read, since a guess at another encoding could spoil accents unseen. */
export function decodeUtf8(name: string, bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes)
  } catch {
    throw new ContentError(`${name}: the file is not UTF-8. Save it again with the encoding UTF-8.`)
  }
}

/** A word processor turns straight quotes into these, and YAML then takes them for part of the text. */
function isInCurlyQuotes(text: string): boolean {
  // The closing quote is missing where YAML has split the value at a colon or a comma.
  return /^[“”„][^“”]*[“”]?$|^‘.*’$/s.test(text)
}

function curlyQuoteLines(document: Document, lines: LineCounter): number[] {
  const found: number[] = []
  visit(document, {
    Scalar(_, { type, source = '', range }) {
      if (type === 'PLAIN' && isInCurlyQuotes(source)) found.push(lines.linePos(range![0]).line)
    },
  })
  return found
}

function parseYaml(name: string, source: string): unknown {
  const lineCounter = new LineCounter()
  const document = parseDocument(source, { schema: 'failsafe', lineCounter })
  const problems = [
    ...new Set(
      curlyQuoteLines(document, lineCounter).map(
        (line) => `line ${line}: a value is in curly quotes. Use straight ones (") or none.`,
      ),
    ),
    ...document.errors.slice(0, 1).map(({ message }) => message),
  ]
  if (problems.length > 0) throw new ContentError(problems.map((problem) => `${name}: ${problem}`).join('\n'))
  return document.toJS()
}

/** Reads YAML in which every value is text (so "no" and "1" stay as typed), or says where and why it can't. */
export function readYaml<S extends v.GenericSchema>(
  name: string,
  source: string,
  schema: S,
): v.InferOutput<S> {
  try {
    return v.parse(schema, parseYaml(name, source))
  } catch (error) {
    if (!v.isValiError(error)) throw error
    throw new ContentError(error.issues.map((issue) => `${name}: ${describeIssue(issue)}`).join('\n'))
  }
}
