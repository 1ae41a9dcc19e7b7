import { faStar as faStarOutline } from '@fortawesome/free-regular-svg-icons/faStar'
import { faArrowRight } from '@fortawesome/free-solid-svg-icons/faArrowRight'
import { faArrowsLeftRight } from '@fortawesome/free-solid-svg-icons/faArrowsLeftRight'
import { faBookOpen } from '@fortawesome/free-solid-svg-icons/faBookOpen'
import { faBullseye } from '@fortawesome/free-solid-svg-icons/faBullseye'
import { faChartSimple } from '@fortawesome/free-solid-svg-icons/faChartSimple'
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck'
import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown'
import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft'
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight'
import { faChevronUp } from '@fortawesome/free-solid-svg-icons/faChevronUp'
import { faTableList } from '@fortawesome/free-solid-svg-icons/faTableList'
import { faChalkboardUser } from '@fortawesome/free-solid-svg-icons/faChalkboardUser'
import { faForwardStep } from '@fortawesome/free-solid-svg-icons/faForwardStep'
import { faCircle } from '@fortawesome/free-solid-svg-icons/faCircle'
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo'
import { faClone } from '@fortawesome/free-solid-svg-icons/faClone'
import { faEye } from '@fortawesome/free-solid-svg-icons/faEye'
import { faFileLines } from '@fortawesome/free-solid-svg-icons/faFileLines'
import { faFlagCheckered } from '@fortawesome/free-solid-svg-icons/faFlagCheckered'
import { faGear } from '@fortawesome/free-solid-svg-icons/faGear'
import { faGem } from '@fortawesome/free-solid-svg-icons/faGem'
import { faHouse } from '@fortawesome/free-solid-svg-icons/faHouse'
import { faLightbulb } from '@fortawesome/free-solid-svg-icons/faLightbulb'
import { faLink } from '@fortawesome/free-solid-svg-icons/faLink'
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock'
import { faMap } from '@fortawesome/free-solid-svg-icons/faMap'
import { faPause } from '@fortawesome/free-solid-svg-icons/faPause'
import { faPaw } from '@fortawesome/free-solid-svg-icons/faPaw'
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen'
import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay'
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus'
import { faPrint } from '@fortawesome/free-solid-svg-icons/faPrint'
import { faPuzzlePiece } from '@fortawesome/free-solid-svg-icons/faPuzzlePiece'
import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft'
import { faRotateRight } from '@fortawesome/free-solid-svg-icons/faRotateRight'
import { faShareNodes } from '@fortawesome/free-solid-svg-icons/faShareNodes'
import { faStar } from '@fortawesome/free-solid-svg-icons/faStar'
import { faStop } from '@fortawesome/free-solid-svg-icons/faStop'
import { faThumbsDown } from '@fortawesome/free-solid-svg-icons/faThumbsDown'
import { faThumbsUp } from '@fortawesome/free-solid-svg-icons/faThumbsUp'
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan'
import { faTrophy } from '@fortawesome/free-solid-svg-icons/faTrophy'
import { faVolumeHigh } from '@fortawesome/free-solid-svg-icons/faVolumeHigh'
import { faVolumeXmark } from '@fortawesome/free-solid-svg-icons/faVolumeXmark'

export const ICONS = {
  back: faChevronLeft,
  forward: faChevronRight,
  down: faChevronDown,
  up: faChevronUp,
  schema: faTableList,
  lesson: faChalkboardUser,
  skip: faForwardStep,
  play: faPlay,
  pause: faPause,
  stop: faStop,
  check: faCheck,
  next: faArrowRight,
  again: faRotateRight,
  tried: faRotateLeft,
  chosen: faCircle,
  hint: faLightbulb,
  speaker: faVolumeHigh,
  muted: faVolumeXmark,
  watch: faEye,
  star: faStar,
  noStar: faStarOutline,
  points: faGem,
  settings: faGear,
  home: faHouse,
  map: faMap,
  learn: faBookOpen,
  games: faPuzzlePiece,
  trophy: faTrophy,
  worksheet: faFileLines,
  review: faFlagCheckered,
  lock: faLock,
  add: faPlus,
  edit: faPen,
  delete: faTrashCan,
  print: faPrint,
  share: faShareNodes,
  mission: faBullseye,
  chart: faChartSimple,
  notice: faCircleInfo,
  yes: faThumbsUp,
  no: faThumbsDown,
  paw: faPaw,
  link: faLink,
  sort: faArrowsLeftRight,
  cards: faClone,
}

export type IconName = keyof typeof ICONS
