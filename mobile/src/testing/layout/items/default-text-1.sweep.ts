import { testDefaultText } from '../sweep'

testDefaultText(1, 3)
