/**
 * Colours for every shell. A tone has a fill (bars, dots, buttons), a `Text` shade for words and
 * icons, a `Tint` to put behind that shade, and for buttons an `on…` label colour.
 */
const light = {
  page: "#FFFFFF",
  card: "#F5FAF8",
  quiet: "#ECF5F2",
  border: "#DDEAE6",
  /** The edge of a field, switch or checkbox, which must be seen to be used. */
  outline: "#748A88",
  text: "#020817",
  secondary: "#586880",
  accent: "#108F7A",
  accentText: "#07705F",
  accentTint: "#DEF0EC",
  onAccent: "#020817",
  success: "#15953F",
  successText: "#137337",
  successTint: "#E0F3E7",
  warning: "#C27403",
  warningText: "#A04A08",
  warningTint: "#FEF1DC",
  danger: "#D62828",
  dangerText: "#BA1C1C",
  dangerTint: "#FDE7E7",
  onDanger: "#FFFFFF",
  info: "#0B87C0",
  infoText: "#095A85",
  infoTint: "#DFF3FC",
};

export type ColorName = keyof typeof light;
export type Palette = Record<ColorName, string>;

const dark: Palette = {
  page: "#121E20",
  card: "#18282B",
  quiet: "#203538",
  border: "#2A4246",
  outline: "#6B8583",
  text: "#EAF3F1",
  secondary: "#9AB0AE",
  accent: "#14A38C",
  accentText: "#5EE0C8",
  accentTint: "#173A3A",
  onAccent: "#020817",
  success: "#22C55E",
  successText: "#4ADE80",
  successTint: "#1A4033",
  warning: "#FACC14",
  warningText: "#FBBD23",
  warningTint: "#3A4128",
  danger: "#F26060",
  dangerText: "#FA8C8C",
  dangerTint: "#3E2F32",
  onDanger: "#020817",
  info: "#38BDF8",
  infoText: "#65CCFA",
  infoTint: "#1D3E4A",
};

export const COLORS: Record<"light" | "dark", Palette> = { light, dark };

export type Tone = "neutral" | "accent" | "success" | "warning" | "danger" | "info";

/** `{ "--color-accent-text": "#07705F", … }`, for a style sheet or NativeWind's variables. */
export function cssVariables(palette: Palette): Record<string, string> {
  return Object.fromEntries(
    Object.entries(palette).map(([name, color]) => [
      `--color-${name.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`)}`,
      color,
    ]),
  );
}
