// What Lapis can tell about a child from the stars that format 1 stored.
import { GRADES, type Grade } from '@lapis/curriculum'
import type { TopicProgress } from '../records'
import { FIRST_ESTIMATE } from './estimate'
import { GOOD_STARS } from './mastery'
import type { Mastery, Milestones } from './record'
import { withOpenReviews } from './reviews'
import { daysAfter } from './schedule'

/** The topics that format 1 was stored against. A Review was open once these were played. */
const FORMAT_1_TOPICS: Record<Grade, string> = {
  1: 'alphabet vowels consonants syllables nouns plural articles verbs',
  2: 'proper-nouns gender articles adjectives time essere avere doubles accents apostrophes punctuation subject-predicate',
  3: 'pronouns possessives prepositions prep-articles conjugation indicative collective altered spelling spelling-h spelling-syllables direct-speech direct-object',
  4: 'adjectives-pronouns adverbs conjunctions degrees tenses moods irregular synonyms indirect-objects attributes appositives',
  5: 'relative interrogative non-finite voice reported-speech word-families prefixes suffixes grammar-analysis logical-analysis',
}

/** A level with two stars counts as learned. Each level is due for a warm-up from the day after it was played. */
export function masteryFromStars(progress: TopicProgress[]): Mastery[] {
  return progress.map(({ topicId, level, bestStars, attempts, updatedAt }) => ({
    topicId,
    level,
    dueOn: daysAfter(updatedAt.slice(0, 10), 1),
    ...(bestStars < GOOD_STARS && { estimate: FIRST_ESTIMATE, weak: attempts }),
  }))
}

export function milestonesFromFormat1(progress: TopicProgress[]): Milestones {
  const topics = GRADES.flatMap((grade) =>
    FORMAT_1_TOPICS[grade].split(' ').map((name) => ({ id: `g${grade}-${name}`, grade, restsOn: [] })),
  )
  return withOpenReviews({ progress, milestones: {} }, topics)
}
