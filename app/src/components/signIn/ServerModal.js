import { useState } from "react";
import { useTranslation } from "react-i18next";
import { isOurServer } from "../../api/client";
import { useAction } from "../../hooks/useAction";
import { setServerAddress } from "../../state/sessionStore";
import { parseServerAddress } from "../../utils/serverAddress";
import { Button } from "../Button";
import { Field } from "../Field";
import { SheetModal } from "../SheetModal";

/** Changes the server's address, once one of our servers has answered there. */
export function ServerModal({ address: suggested, onClose }) {
  const { t } = useTranslation();
  const [text, setText] = useState(suggested);
  const [problem, setProblem] = useState(null);
  const { run, busy } = useAction();

  async function connect() {
    const address = parseServerAddress(text);
    if (!address) return setProblem("signIn.server.invalid");
    if (!(await isOurServer(address))) return setProblem("signIn.server.silent");
    setServerAddress(address);
    return onClose();
  }

  return (
    <SheetModal
      visible
      title={t("signIn.server.title")}
      onClose={onClose}
      footer={<Button size="large" label={t("signIn.server.connect")} busy={busy} onPress={() => run(connect)} />}
    >
      <Field
        label={t("signIn.server.address")}
        hint={t("signIn.server.hint")}
        error={problem && t(problem)}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => run(connect)}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
    </SheetModal>
  );
}
