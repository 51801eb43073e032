require('react-native-reanimated').setUpTests();

// The library's mock never reports a dismissal, which is what resolves `showSheet`.
jest.mock('@lodev09/react-native-true-sheet', () => {
  const mock = require('@lodev09/react-native-true-sheet/mock');
  class TrueSheet extends mock.TrueSheet {
    dismiss = async () => this.props.onDidDismiss();
  }
  return { ...mock, TrueSheet };
});

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-navigation-bar', () => ({ NavigationBar: () => null }));

// FlashList's own jestSetup is broken in 2.0.2, and without measurements it renders every item.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const createMeasurement = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: createMeasurement(900),
    measureFirstChildLayout: createMeasurement(900),
    measureItemLayout: createMeasurement(100),
  };
});
