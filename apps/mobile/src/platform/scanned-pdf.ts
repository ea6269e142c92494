import { Failure } from "@dfs/core/failure";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { printToFileAsync } from "expo-print";
import { removeIfThere } from "./ports/uris";

/** In points. */
const A4 = { width: 595, height: 842 };
/** About 170 dots an inch on A4. */
const PAGE_PIXELS = { maxWidth: 2000, maxHeight: 2000 };

/** Turns a photo into a page, as a JPEG in base64 without metadata, and deletes the photo. */
export async function takePage(photoUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(photoUri, PAGE_PIXELS);
  try {
    const image = await context.renderAsync();
    const saving = image.saveAsync({ format: SaveFormat.JPEG, compress: 0.7, base64: true });
    const { uri, base64 } = await saving.finally(() => image.release());
    removeIfThere(uri);
    if (!base64) throw new Failure("damaged-file");
    return base64;
  } finally {
    context.release();
    removeIfThere(photoUri);
  }
}

/** Lends `use` a PDF with one picture a page. The pictures are inline, as iOS loads no local ones. */
export async function withPdf<Result>(
  pages: string[],
  use: (uri: string) => Promise<Result>,
): Promise<Result> {
  // Each picture is a little shorter than its page, or rounding would spill onto a blank one.
  const html = `<!doctype html><meta name="viewport" content="width=device-width"><style>
    @page { size: A4; margin: 0 }
    body { margin: 0 }
    img { display: block; width: 100%; aspect-ratio: ${A4.width} / ${A4.height - 6}; object-fit: contain }
    img + img { break-before: page; page-break-before: always }
  </style>${pages.map((page) => `<img src="data:image/jpeg;base64,${page}">`).join("")}`;
  const { uri } = await printToFileAsync({ html, ...A4 });
  return use(uri).finally(() => removeIfThere(uri));
}
