import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Image, Pressable, StyleSheet, View } from "react-native";
import { Button } from "../components/Button";
import { EmptyState } from "../components/EmptyState";
import { Pending } from "../components/Pending";
import { useRequest } from "../hooks/useRequest";
import { colors, radius, space } from "../theme";

// Pixels across a page: enough for its small print when it is enlarged.
const PAGE_WIDTH = 1600;

async function drawPage(page) {
  const viewport = page.getViewport({ scale: PAGE_WIDTH / page.getViewport({ scale: 1 }).width });
  const canvas = Object.assign(document.createElement("canvas"), { width: viewport.width, height: viewport.height });
  await page.render({ canvas, viewport }).promise;
  return { uri: canvas.toDataURL(), aspectRatio: viewport.width / viewport.height };
}

// Hands over the pages so far after each one, until `signal` says that they are no longer wanted.
async function drawPages(bytes, onPages, signal) {
  const { getDocument } = await import("unpdf/pdfjs");
  // PDF.js takes over the bytes that it is given, and these are still to be shared.
  const loading = getDocument({ data: bytes.slice() });
  const pdf = await loading.promise;
  const pages = [];
  for (let number = 1; number <= pdf.numPages && !signal.aborted; number++) {
    pages.push(await drawPage(await pdf.getPage(number)));
    onPages([...pages]);
  }
  await loading.destroy();
}

/** For a browser that PDF.js does not run in, such as Safari before 18.4. Its own viewer opens in another tab. */
function OpenElsewhere({ file }) {
  const { t } = useTranslation();
  const open = () => window.open(URL.createObjectURL(new Blob([file.content], { type: "application/pdf" })));
  return (
    <EmptyState icon="document-text-outline" title={file.name} text={t("sharing.noPreview")}>
      <Button kind="secondary" icon="open-outline" label={t("sharing.openFile")} onPress={open} />
    </EmptyState>
  );
}

/** The browser's twin of PdfViewer.js. Phones' browsers show no PDF inside a page, so PDF.js draws it. A tap enlarges it. */
export function PdfViewer({ file }) {
  const { t } = useTranslation();
  const [pages, setPages] = useState([]);
  const [leaving] = useState(() => new AbortController());
  useEffect(() => () => leaving.abort(), [leaving]);
  const drawing = useRequest(() => drawPages(file.content, setPages, leaving.signal));
  const [isEnlarged, setIsEnlarged] = useState(false);
  if (drawing.error) return <OpenElsewhere file={file} />;
  if (pages.length === 0) return <Pending text={t("sharing.preparing")} />;
  return (
    <View style={styles.viewer}>
      <Pressable onPress={() => setIsEnlarged(!isEnlarged)} style={[styles.pages, isEnlarged && styles.enlarged]}>
        {pages.map(({ uri, aspectRatio }, index) => (
          <Image
            key={index}
            source={{ uri }}
            aria-label={t("sharing.page", { number: index + 1 })}
            style={{ aspectRatio }}
          />
        ))}
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, overflow: "scroll", borderRadius: radius.chip, backgroundColor: colors.fill },
  pages: { gap: space.sm, padding: space.xs },
  enlarged: { width: "220%" },
});
