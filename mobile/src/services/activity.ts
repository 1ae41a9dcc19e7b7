/** Props for a view that reports any use of what is inside it, dialogs included, and takes no part in it. */
export function reportingUse(onUse: () => void): object {
  return { onTouchStart: onUse }
}
