import { setMaxListeners } from 'node:events';

// Every part of a robot listens to its one `closed` signal, and Node warns past ten.
setMaxListeners(100);
