import { warmUp } from '../src/Device/Browser/workerCalls.web';

// SQLite starts in its worker while the rest of the app is loaded and run.
warmUp();
import('./runApp');
