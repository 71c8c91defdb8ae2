import { zodResolver } from "@hookform/resolvers/zod";
import { useCallback, useState } from "react";
import { useForm } from "react-hook-form";
import { LOAD_TEXTS, loadSchema } from "../../../../core/validation.js";
import { useMeasurementsStore } from "../../state/measurementsStore";

const without = (ids, unwanted) => ids.filter((id) => !unwanted.includes(id));

/**
 * A load's texts and the `ids` of its bundles, while they are edited. They start as the load with the changes
 * {texts, addedIds, removedIds}, which `unsavedChanges()` gives back so that they can be laid over a newer version.
 */
export function useLoadForm(load, { texts = {}, addedIds = [], removedIds = [] } = {}) {
  const savedTexts = Object.fromEntries(LOAD_TEXTS.map((name) => [name, load[name] ?? ""]));
  const savedIds = load.measurementIds;
  const form = useForm({ resolver: zodResolver(loadSchema), defaultValues: { ...savedTexts, ...texts } });
  const [pickedIds, setPickedIds] = useState(() => [...without(savedIds, removedIds), ...without(addedIds, savedIds)]);

  // A bundle may be deleted after it was picked.
  const summaries = useMeasurementsStore((cache) => cache.summaries);
  const ids = pickedIds.filter((id) => summaries.has(id) || savedIds.includes(id));
  const changedAmong = (typed) => Object.entries(typed).filter(([name, text]) => text !== savedTexts[name]);

  return {
    control: form.control,
    handleSubmit: form.handleSubmit,
    ids,
    add: ({ id }) => setPickedIds((picked) => [...without(picked, [id]), id]),
    remove: useCallback((id) => setPickedIds((picked) => without(picked, [id])), []),
    isUnsaved: form.formState.isDirty || changedAmong(texts).length > 0 || ids.join() !== savedIds.join(),
    unsavedChanges: () => ({
      texts: Object.fromEntries(changedAmong(form.getValues())),
      addedIds: without(ids, savedIds),
      removedIds: without(savedIds, ids),
    }),
  };
}
