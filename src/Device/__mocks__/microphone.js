import { exclusiveMicrophone } from '../Audio/exclusiveMicrophone';
import { openInput } from '../testing/fakeMicrophone';

export { currentOutput } from '../testing/fakeMicrophone';

export const startMicrophone = exclusiveMicrophone(openInput);
