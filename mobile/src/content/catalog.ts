import bundled from '@/generated/catalog.json'
import type { Grade, Topic } from '@lapis/curriculum'
import type { GameSource } from '@lapis/rules'

export type TopicEntry = GameSource & Pick<Topic, 'titleKey' | 'picture'>

/** Every topic, in teaching order. Their cards and items load on demand. */
export const TOPICS = bundled.topics as TopicEntry[]

export function findTopic(id: string | null | undefined): TopicEntry | undefined {
  return TOPICS.find((topic) => topic.id === id)
}

export function gradePicture(grade: Grade): string {
  return bundled.gradePictures[grade - 1]!
}
