import { COLORS, cssVariables } from "@dfs/view/tokens";
import plugin from "tailwindcss/plugin";

const light = cssVariables(COLORS.light);
const colors = Object.fromEntries(
  Object.keys(light).map((variable) => [variable.replace("--color-", ""), `var(${variable})`]),
);

/** Turns the shared colour tokens into Tailwind colours that follow the system's theme. */
export default plugin(
  ({ addBase }) =>
    addBase({
      ":root": light,
      "@media (prefers-color-scheme: dark)": { ":root": cssVariables(COLORS.dark) },
    }),
  { theme: { extend: { colors } } },
);
