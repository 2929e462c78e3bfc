import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

// The preset's mock of the native module lacks performHapticsAsync.
jest.mock('expo-haptics');

// Queries wait in fake time, so the timeout does not depend on the speed of the machine.
configure({ asyncUtilTimeout: 20_000 });
