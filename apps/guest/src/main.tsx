import { toFailure } from "@dfs/core/failure";
import { render } from "preact";
import { Ended } from "./components/gate";
import { Page } from "./components/page";
import { connect } from "./connect";
import { StoresContext } from "./stores/stores";
import { followSystemTheme } from "./theme";

function createPage() {
  try {
    return (
      <StoresContext.Provider value={connect()}>
        <Page />
      </StoresContext.Provider>
    );
  } catch (error) {
    return <Ended code={toFailure(error).code} />;
  }
}

followSystemTheme();
// A new code for the same address opens in this tab without loading anything.
addEventListener("hashchange", () => location.reload());
render(createPage(), document.getElementById("page") ?? document.body);
