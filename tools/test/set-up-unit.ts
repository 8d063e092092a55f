import { fixClock } from './fixed-clock';

fixClock();
