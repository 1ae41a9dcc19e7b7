import { findTopic } from '@/content/catalog'
import { useJourneySoFar } from '@/features/launch/journey'
import { saveFirst } from '@/services/offline'
import { useProfileId } from '@/stores/saved'
import { topicAhead } from '@lapis/rules'
import { useEffect } from 'react'

/** Draws nothing. It tells offline saving which topic the child will open next. */
export function NextTopicSaver(): null {
  const journey = useJourneySoFar()
  const { startGrade } = journey
  const hasProfile = useProfileId() !== undefined
  const topic = hasProfile ? findTopic(topicAhead(journey)) : undefined
  useEffect(() => {
    if (topic) saveFirst({ topicId: topic.id, grades: [topic.grade, startGrade] })
  }, [topic, startGrade])
  return null
}
