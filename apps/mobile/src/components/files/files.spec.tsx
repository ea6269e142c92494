import { screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { openApp, setUpScene, tap } from "@/testing/phone";

const scene = setUpScene();

test("History retries a failed send, and clearing it leaves the files", async () => {
  const { phone, laptop, app } = scene;
  phone.disk.put("/report.pdf", "%PDF", { isUnreadable: true });
  await openApp("/history");
  await screen.findByText("No transfers yet");
  const draft = await app.api.drafts.create([{ uri: "/report.pdf", name: "report.pdf" }]);
  await screen.findByText("Kitchen laptop", { includeHiddenElements: true });
  await app.api.transfers.send(draft.id, laptop.id);
  await tap("Codes match");
  await screen.findByText("Failed");

  phone.disk.node("/report.pdf").isUnreadable = false;
  await tap("Retry");
  await screen.findByText("Completed");
  expect(Object.keys(laptop.disk.tree("/inbox"))).toEqual(["report.pdf"]);

  await app.api.tools.keep({ uri: "/report.pdf", name: "my report.pdf" });
  router.dismissTo("/settings");
  await tap("Clear history");
  await tap("Clear");
  await tap("History");
  await screen.findByText("No transfers yet");
  expect(Object.keys(phone.disk.tree("/inbox"))).toEqual(["my report.pdf"]);
});

test("a PDF is previewed from its local file", async () => {
  await openApp("/files");
  await tap(/my report\.pdf/);
  await screen.findByRole("button", { name: "Share" });
  const [pdf] = screen.container.queryAll(({ type }) => type === "Pdf");
  expect(pdf.props).toMatchObject({
    source: { uri: "file:///inbox/my%20report.pdf" },
    trustAllCerts: false,
  });
});

test("a PDF's name survives being decoded twice, as on iOS", async () => {
  await scene.app.api.tools.keep({ uri: "/report.pdf", name: "50% off.pdf" });
  await openApp("/files");
  await tap(/50% off\.pdf/);
  await screen.findByRole("button", { name: "Share" });
  const [pdf] = screen.container.queryAll(({ type }) => type === "Pdf");
  expect(decodeURIComponent(decodeURIComponent(pdf.props.source.uri))).toBe(
    "file:///inbox/50% off.pdf",
  );
});
