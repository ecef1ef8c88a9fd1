import { configureGlobal } from 'fast-check';

// One seed for every property test, so that a failure repeats on any machine.
configureGlobal({ seed: 1582 });
