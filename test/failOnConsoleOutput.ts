import {format} from 'node:util';

// NativeWind reports a remounted component with console.log.
const CONSOLE_METHODS = ['log', 'warn', 'error'] as const;

/** Deprecation notices that one library causes in another. No release build prints them. */
const LIBRARY_NOTICES = [
  // Caused by bottom-sheet, keyboard-controller and sortables. ESLint keeps the cause out of src/.
  '[Reanimated] Dependencies should only be used on the web',
  // Caused by react-native-modal-datetime-picker.
  'DateTimePicker: `onChange` is deprecated',
];

/** Printed without failing the test: whether a timer fires outside act() depends on CPU load. */
const ACT_WARNING = 'inside a test was not wrapped in act(';

/**
 * Fails each test that writes to the console. A test that expects output replaces the method:
 * `jest.spyOn(console, 'error').mockImplementation()`.
 */
export function failOnConsoleOutput(): void {
  const printError = console.error.bind(console);
  const messages: string[] = [];

  function interceptConsole(): void {
    for (const method of CONSOLE_METHODS) {
      console[method] = (...values: unknown[]) => {
        const message = format(...values);
        if (message.includes(ACT_WARNING)) {
          printError(message);
        } else if (!LIBRARY_NOTICES.some(notice => message.startsWith(notice))) {
          messages.push(`console.${method}: ${message}`);
        }
      };
    }
  }

  // The first call covers imports. The later ones remove the previous test's spy.
  interceptConsole();
  beforeEach(interceptConsole);
  afterEach(() => {
    if (messages.length > 0) {
      throw new Error(`Unexpected console output:\n\n${messages.splice(0).join('\n\n')}`);
    }
  });
}
