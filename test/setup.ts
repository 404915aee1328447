import {notifyManager} from '@tanstack/react-query';
import {act, configure} from '@testing-library/react-native';
import {ScrollView} from 'react-native';
import {setUpTests} from 'react-native-reanimated';
import '../translations/i18n';
import {failOnConsoleOutput} from './failOnConsoleOutput';

setUpTests();
failOnConsoleOutput();
// The first render of the whole app takes seconds on a busy machine.
configure({asyncUtilTimeout: 15_000});
// Queries notify their components from a timer, which runs outside any act() of a test.
notifyManager.setNotifyFunction(notify => act(notify));
// Reanimated follows a scroll view by its native tag, which the preset's mock lacks.
jest.mocked(ScrollView.prototype.getScrollableNode).mockReturnValue(1);

// An event socket that never opens. Live events are tested against the real server, in e2e/.
Object.assign(globalThis, {
  WebSocket: class {
    close(): void {}
  },
});

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
