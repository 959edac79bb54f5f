import fc from 'fast-check';

// One seed, so that a property that fails, fails for everyone.
fc.configureGlobal({ seed: 20_270_107 });
