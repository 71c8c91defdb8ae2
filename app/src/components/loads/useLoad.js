import { useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import { deleteLoad, fetchLoad, saveLoad, shipLoad, unshipLoad } from "../../api/loads";
import { useAction } from "../../hooks/useAction";
import { syncNow } from "../../sync/sync";
import { haptics } from "../../utils/haptics";

/**
 * Follows a load through its screen's `actions`, which share one `busy` and one `error`. Takes the first {load, changes},
 * and gives the present ones. `changes` are what useLoadForm starts with.
 */
export function useLoad(first) {
  const navigation = useNavigation();
  const [{ load, changes }, setState] = useState(first);
  const { run, busy, error } = useAction();
  const deleted = useRef(false);

  // The bundles change with their load, and a refusal may mean that the phone's copies are behind.
  const perform = (request) => run(() => request().finally(() => void syncNow()));

  function keep(changed, unsaved) {
    setState({ load: changed, changes: unsaved });
    return changed;
  }

  /** Saves the `content` first, if there is any. */
  async function ship(content) {
    keep(await shipLoad(content ? keep(await saveLoad(load, content)) : load));
    haptics.commit();
  }

  async function remove() {
    await deleteLoad(load);
    deleted.current = true;
    navigation.goBack();
  }

  const actions = {
    save: (content) => perform(() => saveLoad(load, content).then(keep)),
    ship: (content) => perform(() => ship(content)),
    unship: () => perform(() => unshipLoad(load).then(keep)),
    remove: () => perform(remove),
    reload: (unsaved) => perform(async () => keep(await fetchLoad(load.id), unsaved)),
    isDeleted: () => deleted.current,
    busy,
    error,
  };
  return { load, changes, actions };
}
