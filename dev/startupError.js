/** A failure whose message alone tells the developer what to do. It is printed without a stack. */
class StartupError extends Error {}

export { StartupError };
