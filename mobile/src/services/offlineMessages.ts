// What the page and the service worker (tools/build/worker) say to each other.

/** What to save first, and how far to go. */
export interface SavingPlan {
  /** The child's next topic, then its grade, then their own. Empty before there is a child. */
  topicId?: string
  grades: number[]
  /** Also the other grades. */
  everything: boolean
}

/** How far saving has got. It is only given while the app itself is whole on the device. */
export interface SavingReport {
  savedBytes: number
  totalBytes: number
  /** `more` asks for another step, `done` means that the plan is met, and `stuck` that what it lacks can't be had now. */
  outcome: 'more' | 'done' | 'stuck'
}

/** `save` does one step of a plan, and is answered with a report, or with null if the app itself can't be saved. */
export type WorkerRequest = { type: 'save'; plan: SavingPlan } | { type: 'takeOver' }
