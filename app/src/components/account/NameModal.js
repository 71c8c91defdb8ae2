import { z } from "zod";
import { nameSchema } from "../../../../core/validation.js";
import { FormField } from "../FormField";
import { EditModal } from "./EditModal";

const schema = z.object({ name: nameSchema });

/** Renames the user or the company; `onSave` gets the new name. */
export function NameModal({ label, name, onSave, onClose }) {
  return (
    <EditModal
      title={label}
      schema={schema}
      initial={{ name }}
      onSave={(values) => onSave(values.name)}
      onClose={onClose}
    >
      {(control) => <FormField control={control} name="name" aria-label={label} autoCapitalize="words" autoFocus />}
    </EditModal>
  );
}
