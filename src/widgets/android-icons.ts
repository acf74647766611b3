const ICON_SHAPES = {
  type: '<path d="M12 5v14M5 12h14"/>',
  speak:
    '<rect x="9" y="3" width="6" height="11" rx="3"/><path d="M5.5 11a6.5 6.5 0 0 0 13 0M12 17.5V21"/>',
  scan: '<path d="M9 4H7a3 3 0 0 0-3 3v2M15 4h2a3 3 0 0 1 3 3v2M9 20H7a3 3 0 0 1-3-3v-2M15 20h2a3 3 0 0 0 3-3v-2"/>',
  checkbox: '<circle cx="12" cy="12" r="10.5"/>',
  leaf: '<path d="M3 4c9 0 15 2 15 9 0 4-3 6-6 6-6 0-9-6-9-15zM8 9c3 5 7 8 13 9"/>',
} as const;

/** The widget is drawn to a bitmap outside React Native, so its icons are SVG documents. */
export function buildIconSvg(name: keyof typeof ICON_SHAPES, color: string): string {
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24" fill="none" stroke="${color}" ` +
    `stroke-width="1.7" stroke-linecap="round" stroke-linejoin="round">${ICON_SHAPES[name]}</svg>`
  );
}
