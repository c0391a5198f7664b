import fc from 'fast-check';

// A fixed seed gives every run of a property test the same inputs.
fc.configureGlobal({ seed: 1957, numRuns: 300 });
