import { useState, type ReactElement } from 'react';
import { z } from 'zod';

import { TextField } from '@/components/ui/TextField';
import { routeTextSchema, type RouteText } from '@/lib/routes/routeText';

type RouteTextInput = z.input<typeof routeTextSchema>;

export interface RouteTextForm {
  values: RouteTextInput;
  /** Null while a field is invalid. */
  validText: RouteText | null;
  errors: { title?: string[]; description?: string[] };
  updateValues(changes: Partial<RouteTextInput>): void;
}

export function useRouteTextForm(initialText: RouteText): RouteTextForm {
  const [values, setValues] = useState({
    title: initialText.title,
    description: initialText.description ?? '',
  });
  const result = routeTextSchema.safeParse(values);
  return {
    values,
    validText: result.data ?? null,
    errors: result.error ? z.flattenError(result.error).fieldErrors : {},
    updateValues: (changes) => setValues((current) => ({ ...current, ...changes })),
  };
}

/** The title and description fields of Save Route and of Edit. */
export function RouteTextFields({ form }: { form: RouteTextForm }): ReactElement {
  return (
    <>
      <TextField
        label="Title"
        initialValue={form.values.title}
        onChangeText={(title) => form.updateValues({ title })}
        errorMessage={form.errors.title?.[0]}
        returnKeyType="done"
        selectTextOnFocus
      />
      <TextField
        label="Description"
        placeholder="How was it? (optional)"
        initialValue={form.values.description}
        onChangeText={(description) => form.updateValues({ description })}
        errorMessage={form.errors.description?.[0]}
        multiline
      />
    </>
  );
}
