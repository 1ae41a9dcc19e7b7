import type * as Phone from './activity'

// A screen reader sends only clicks and focus.
export const reportingUse: typeof Phone.reportingUse = (onUse) => ({
  onPointerDownCapture: onUse,
  onClickCapture: onUse,
  onKeyDownCapture: onUse,
  onFocusCapture: onUse,
  onWheelCapture: onUse,
})
