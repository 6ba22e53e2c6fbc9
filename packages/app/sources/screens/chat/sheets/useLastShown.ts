import { useState } from 'react';

/** Keeps a sheet's content while it slides away. */
export function useLastShown<Value>(value: Value | null | undefined): Value | undefined {
    const [last, setLast] = useState(value ?? undefined);
    if (value && value !== last) setLast(value);
    return value ?? last;
}
