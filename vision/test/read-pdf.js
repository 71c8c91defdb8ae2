import { PDFiumLibrary } from "@hyzyla/pdfium";

const library = await PDFiumLibrary.init();

/** Opens a PDF as Chrome would: [{text, widthMm, heightMm, pixels}]. Pages are drawn only when `dpi` is given. */
export async function readPdf(bytes, { dpi } = {}) {
  const document = await library.loadDocument(bytes);
  const pages = [];
  for (const page of document.pages()) {
    const { originalWidth, originalHeight } = page.getOriginalSize();
    const [widthMm, heightMm] = [originalWidth, originalHeight].map((points) => (points / 72) * 25.4);
    const text = page.getText();
    const drawn = dpi && (await page.render({ scale: dpi / 72, render: "bitmap" }));
    const pixels = drawn && { data: drawn.data, width: drawn.width, height: drawn.height, channels: 4 };
    pages.push({ text, widthMm, heightMm, pixels });
  }
  document.destroy();
  return pages;
}
