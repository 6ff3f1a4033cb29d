import { NativeModules } from 'react-native';
import { parseStackFrames, redactError } from './errorRedaction.js';

// A Crashlytics frame has no column, and in Hermes bytecode only the column locates the code.
// This form is displayed as "file:line:column".
const buildCrashlyticsFrame = ({ functionName, fileName, line, column }) => ({
  symbol: functionName,
  file: `${fileName}:${line}`,
  line: column,
});

/** Records a redacted, non-fatal report. Never throws. `source` is a short fixed string. */
const reportError = (error, source) => {
  try {
    const { name, message, stack } = redactError(error);
    const frames = parseStackFrames(stack).map(buildCrashlyticsFrame);
    NativeModules.CrashReporter.recordError(`${name} in ${source}`, message, frames);
  } catch {
    // A failure of the reporter has nowhere to be reported.
  }
};

const crashReporter = { reportError };

export { crashReporter };
