import { COLORS, cssVariables } from "@dfs/view/tokens";

/** Keeps the colour tokens on the document in step with the system's light or dark setting. */
export function followSystemTheme(): void {
  const dark = matchMedia("(prefers-color-scheme: dark)");
  const apply = () => {
    for (const [name, color] of Object.entries(
      cssVariables(COLORS[dark.matches ? "dark" : "light"]),
    )) {
      document.documentElement.style.setProperty(name, color);
    }
  };
  dark.addEventListener("change", apply);
  apply();
}
