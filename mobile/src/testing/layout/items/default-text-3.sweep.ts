import { testDefaultText } from '../sweep'

testDefaultText(3, 3)
