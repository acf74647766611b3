import { Appearance, Dimensions, TextInput } from "react-native";

// On a phone, inputs grow with their text and have no focus ring, and a switch has a white thumb.
const PHONE_CONTROL_CSS = `
  textarea { field-sizing: content; }
  input, textarea { outline: none; }
  div:has(> input[role="switch"]) { width: 51px !important; height: 31px !important; }
  div:has(> input[role="switch"]) > :nth-child(1) { height: 100%; border-radius: 16px !important; }
  div:has(> input[role="switch"]) > :nth-child(2) {
    width: 27px !important; height: 27px !important; margin: 2px 0 0 2px; background: white !important;
  }
  div:has(> input[role="switch"]:checked) > :nth-child(2) { margin-left: -29px !important; }
`;

/** To show a focused input, a browser also scrolls clipped views, such as the one around a sheet. */
function resetClippedScroll({ target }: Event): void {
  if (target instanceof HTMLDivElement && getComputedStyle(target).overflow === "hidden") {
    target.scrollTo(0, 0);
  }
}

/**
 * Chromium drops a media query's change event when a render reads the query first, and
 * react-native-web misses a change between a render and its effects. Both leave a page half dark.
 */
function cacheColorScheme(): void {
  const { addChangeListener } = Appearance;
  let colorScheme = Appearance.getColorScheme() ?? "light";
  addChangeListener((preferences) => {
    colorScheme = preferences.colorScheme ?? "light";
  });
  const subscribe: typeof addChangeListener = (listener) => {
    listener({ colorScheme });
    return addChangeListener(listener);
  };
  Object.assign(Appearance, { getColorScheme: () => colorScheme, addChangeListener: subscribe });
}

/** A browser has no font scale, so the screenshot tests set one on the root element. */
function applyFontScale(): void {
  Dimensions.get("window").fontScale = Number(document.documentElement.dataset.fontScale ?? 1);
}

/** Makes the browser's controls behave as a phone's do. */
export function installPhoneBehavior(): void {
  const styleElement = document.createElement("style");
  styleElement.textContent = PHONE_CONTROL_CSS;
  document.head.append(styleElement);
  document.addEventListener("scroll", resetClippedScroll, { capture: true });
  cacheColorScheme();
  Dimensions.addEventListener("change", applyFontScale);

  // BottomSheetTextInput calls this function on blur, and react-native-web lacks it.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
}
