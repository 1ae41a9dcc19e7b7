import { parsePicture, picturesOf } from '../items'
import { when, type ItemRule } from './rule'
import { hintKeysOf, nameOf } from './text'

export const keysExist: ItemRule = (item, { strings }) => [
  ...when(!strings[item.instructionKey], `instruction "${nameOf(item.instructionKey)}" is not defined`),
  ...hintKeysOf(item).flatMap((key) => when(!strings[key], `hint "${nameOf(key)}" is not defined`)),
]

export function unknownPicture(picture: string, pictures: ReadonlySet<string>): string[] {
  return when(!pictures.has(parsePicture(picture).name), `picture "${picture}" does not exist`)
}

export const picturesExist: ItemRule = (item, { pictures }) =>
  picturesOf(item).flatMap((picture) => unknownPicture(picture, pictures))

/** One option with a picture, or one without, would stand out. */
export const picturesOnAllOrNone: ItemRule = (item) => {
  const pictured = Object.keys(item.pictures ?? {})
  const sets = { options: item.options, groups: item.groups ?? [] }
  return [
    ...pictured
      .filter((text) => !Object.values(sets).flat().includes(text))
      .map((text) => `pictures names "${text}", which is no option or group`),
    ...Object.entries(sets).flatMap(([name, texts]) =>
      when(
        new Set(texts.map((text) => pictured.includes(text))).size > 1,
        `only some of the ${name} have a picture`,
      ),
    ),
  ]
}
