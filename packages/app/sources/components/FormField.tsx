import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { Field, type FieldProps } from './Field';

interface FormFieldProps<Values extends FieldValues, Output> extends FieldProps {
    control: Control<Values, unknown, Output>;
    name: FieldPath<Values>;
}

/** A field bound to a react-hook-form value, with that value's error beside it. */
export function FormField<Values extends FieldValues, Output>({
    control,
    name,
    ...props
}: FormFieldProps<Values, Output>): ReactElement {
    const { field, fieldState } = useController({ control, name });
    return (
        <Field
            ref={field.ref}
            value={String(field.value ?? '')}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            error={fieldState.error?.message}
            {...props}
        />
    );
}
