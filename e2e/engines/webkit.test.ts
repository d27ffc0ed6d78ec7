import { testEngine } from './suite';
import { startWebKit } from './webkit';

testEngine('webkit', startWebKit);
