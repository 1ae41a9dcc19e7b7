import { TOPICS } from '@/content/catalog'
import { useProfile } from '@/stores/saved'
import { worksheetsOf, type Grade, type Level, type Worksheet } from '@lapis/curriculum'
import { create } from 'zustand'

/** A null topic or difficulty means all of them. */
export interface Filters {
  grade: Grade
  topicId: string | null
  difficulty: Level | null
}

export const WORKSHEETS = TOPICS.flatMap(worksheetsOf)

export function matching({ grade, topicId, difficulty }: Filters): Worksheet[] {
  return WORKSHEETS.filter(
    (sheet) =>
      sheet.grade === grade &&
      sheet.topicId === (topicId ?? sheet.topicId) &&
      sheet.difficulty === (difficulty ?? sheet.difficulty),
  )
}

/** Each profile's filters. They outlive the list, which is unmounted behind another tab. */
const useChosen = create<Record<string, Filters>>(() => ({}))

export function useFilters(): [Filters, (change: Partial<Filters>) => void] {
  const { id = '', startGrade = 1 } = useProfile() ?? {}
  const filters = useChosen((chosen) => chosen[id]) ?? { grade: startGrade, topicId: null, difficulty: null }
  return [filters, (change) => useChosen.setState({ [id]: { ...filters, ...change } })]
}
