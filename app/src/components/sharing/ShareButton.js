import { shareFile } from "../../device/shareFile";
import { useAction } from "../../hooks/useAction";
import { Button } from "../Button";
import { ErrorBanner } from "../ErrorBanner";

/** A screen's main button, which hands the file that `getFile` gives to the share sheet. */
export function ShareButton({ getFile, ...props }) {
  const { run, busy, error } = useAction();
  const share = () => run(async () => shareFile(await getFile()));
  return (
    <>
      <ErrorBanner error={error} />
      <Button size="large" icon="share-outline" busy={busy} onPress={share} {...props} />
    </>
  );
}
