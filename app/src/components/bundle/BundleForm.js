import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { bundleCodeKey, bundleEntrySchema } from "../../../../core/validation.js";
import { takenCodes } from "../../state/takenCodes";
import { entryOf } from "../../utils/bundleForm";
import { BundleFields } from "./BundleFields";

/**
 * The bundle form, for a page or a sheet: `renderFrame({fields, submit, isDirty})` places its parts. `initial` and the
 * argument of `onSubmit` are core's Form. `measurementId` names the bundle whose own code is no clash.
 * `onEntry` hears the text of the fields as it is typed, and `entry` starts the form from such a text.
 * `measuredWidthsMm` are those of the photo's boards, once there are any.
 */
export function BundleForm({ initial, entry, onEntry, measurementId, measuredWidthsMm, onSubmit, renderFrame }) {
  const { t, i18n } = useTranslation();
  const form = useForm({
    resolver: zodResolver(bundleEntrySchema),
    defaultValues: { ...entryOf(initial, i18n.language), ...entry },
  });
  const { subscribe } = form;
  useEffect(
    () => onEntry && subscribe({ formState: { values: true }, callback: ({ values }) => onEntry(values) }),
    [subscribe, onEntry],
  );

  const submit = form.handleSubmit((bundle) => {
    if (!takenCodes(measurementId).has(bundleCodeKey(bundle.bundleCode))) return onSubmit(bundle);
    const clash = { type: "refused", message: t("errors.bundle_code_taken") };
    return form.setError("bundleCode", clash, { shouldFocus: true });
  });

  return renderFrame({
    fields: <BundleFields form={form} measuredWidthsMm={measuredWidthsMm} />,
    submit,
    isDirty: form.formState.isDirty,
  });
}
