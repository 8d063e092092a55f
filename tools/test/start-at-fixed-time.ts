// Every unit test loads this. An end-to-end file that needs no real server imports it.
import { fixClock } from './fixed-clock';

fixClock();
