import { startFirefox } from './firefox';
import { testEngine } from './suite';

testEngine('firefox', startFirefox);
