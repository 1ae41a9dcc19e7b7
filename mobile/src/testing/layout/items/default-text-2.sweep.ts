import { testDefaultText } from '../sweep'

testDefaultText(2, 3)
