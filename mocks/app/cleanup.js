const cleanupFunctions = [];

/** Runs `cleanUp` when the current test ends. Later registrations run first. */
const registerCleanup = cleanUp => {
  cleanupFunctions.unshift(cleanUp);
};

afterEach(async () => {
  for (const cleanUp of cleanupFunctions.splice(0)) {
    await cleanUp();
  }
});

export { registerCleanup };
