import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { bundleCodeKey, bundleEntrySchema } from "../../../../core/validation.js";
import { takenCodes } from "../../state/takenCodes";
import { entryOf } from "../../utils/bundleForm";
import { BundleFields } from "./BundleFields";

/**
 * The bundle form, for a page or a sheet: `renderFrame({fields, submit, isDirty})` places its parts. `initial` and the
 * argument of `onSubmit` are core's Form. `measurementId` names the bundle whose own code is no clash.
 */
export function BundleForm({ initial, measurementId, onSubmit, renderFrame }) {
  const { t, i18n } = useTranslation();
  const form = useForm({ resolver: zodResolver(bundleEntrySchema), defaultValues: entryOf(initial, i18n.language) });

  const submit = form.handleSubmit((bundle) => {
    if (!takenCodes(measurementId).has(bundleCodeKey(bundle.bundleCode))) return onSubmit(bundle);
    const clash = { type: "refused", message: t("errors.bundle_code_taken") };
    return form.setError("bundleCode", clash, { shouldFocus: true });
  });

  return renderFrame({ fields: <BundleFields form={form} />, submit, isDirty: form.formState.isDirty });
}
