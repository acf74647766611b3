require("react-native-gesture-handler/jestSetup");
require("@shopify/react-native-skia/jestSetup");

jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
// expo-router's test library installs this mock, which the bottom sheet cannot run on.
jest.mock("react-native-reanimated/mock", () => jest.requireActual("react-native-reanimated"));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
// The test renderer has no native views, and the bottom sheet warns when it finds no handle.
jest
  .spyOn(require("react-native/Libraries/ReactNative/RendererProxy"), "findNodeHandle")
  .mockReturnValue(1);
require("react-native").Dimensions.set({
  window: { width: 390, height: 844, scale: 3, fontScale: 1 },
});
jest.mock("expo-font", () => ({
  ...jest.requireActual("expo-font"),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));

// Zustand stores are module state, so each test resets them.
const mockStoreResets = [];
jest.mock("zustand", () => {
  const zustand = jest.requireActual("zustand");
  const createResettable = (initializer) => {
    const store = zustand.create(initializer);
    mockStoreResets.push(() => store.setState(store.getInitialState(), true));
    return store;
  };
  return {
    ...zustand,
    create: (initializer) => (initializer ? createResettable(initializer) : createResettable),
  };
});
beforeEach(() => mockStoreResets.forEach((resetStore) => resetStore()));
