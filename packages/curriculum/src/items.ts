import { LEVELS, type Item, type Level, type Topic, type Worksheet } from './types'

export function answersOf(item: Pick<Item, 'answer'>): string[] {
  return [item.answer].flat()
}

/** After one wrong try on such an item, only the right tile is left. */
export function hasTwoAnswers(item: Item): boolean {
  return item.options.length === 2 && answersOf(item).length === 1
}

/** Splits "cat x3" into the picture's name and how many are shown. */
export function parsePicture(picture: string): { name: string; count: number } {
  const [name = '', count = '1'] = picture.split(' x')
  return { name, count: Number(count) }
}

export function picturesOf(item: Item): string[] {
  return [item.picture ?? [], Object.values(item.pictures ?? {})].flat()
}

export const WORKSHEET_FOLDER = 'mobile/assets/worksheets'

export function worksheetId(topicId: string, difficulty: Level): string {
  return `${topicId}-${difficulty}`
}

export function worksheetsOf({ id, grade, titleKey }: Pick<Topic, 'id' | 'grade' | 'titleKey'>): Worksheet[] {
  return LEVELS.map((difficulty) => ({
    id: worksheetId(id, difficulty),
    grade,
    topicId: id,
    difficulty,
    file: `${WORKSHEET_FOLDER}/${id}-${difficulty}.pdf`,
    titleKey,
  }))
}
