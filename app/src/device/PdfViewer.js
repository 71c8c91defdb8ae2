import { printAsync } from "expo-print";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../components/Button";
import { EmptyState } from "../components/EmptyState";
import { ErrorBanner } from "../components/ErrorBanner";
import { useAction } from "../hooks/useAction";
import { cacheFile } from "./cacheFile";

async function showPdf(file) {
  try {
    await printAsync({ uri: await cacheFile(file) });
  } catch (error) {
    // iOS reports a preview that was closed without printing as an error.
    if (error.code !== "ERR_PRINT_INCOMPLETE") throw error;
  }
}

/** Shows a PDF {name, content} in the system's print preview, which pages, zooms and prints. */
export function PdfViewer({ file }) {
  const { t } = useTranslation();
  const { run, error } = useAction();
  const open = () => run(() => showPdf(file));

  const openAtOnce = useEffectEvent(open);
  useEffect(() => void openAtOnce(), [file]);

  return (
    <EmptyState icon="document-text-outline" title={file.name}>
      <ErrorBanner error={error} />
      <Button kind="secondary" icon="print-outline" label={t("sharing.viewAndPrint")} onPress={open} />
    </EmptyState>
  );
}
