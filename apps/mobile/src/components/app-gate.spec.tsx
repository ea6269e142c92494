import { Failure } from "@dfs/core/failure";
import { render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { connectApp, repairApp } from "@/platform/connect-app";
import { setUpScene, tap } from "@/testing/phone";
import { AppGate } from "./app-gate";

setUpScene();

test("damaged records are repaired only at the user's tap, and then the app starts", async () => {
  jest.mocked(connectApp).mockRejectedValueOnce(new Failure("database-damaged"));
  jest.mocked(repairApp).mockResolvedValue();
  await render(
    <AppGate>
      <Text>Started</Text>
    </AppGate>,
  );
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  await screen.findByText("The app’s records are damaged");
  expect(repairApp).not.toHaveBeenCalled();
  await tap("Repair");
  await screen.findByText("Started");
  expect(repairApp).toHaveBeenCalledTimes(1);
});
