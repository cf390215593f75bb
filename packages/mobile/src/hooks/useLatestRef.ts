import { type RefObject, useEffect, useRef } from 'react';

/** Holds the `value` of the latest render, for a callback that outlives its own render, such as a toast's Retry. */
export function useLatestRef<Value>(value: Value): RefObject<Value> {
    const ref = useRef(value);
    useEffect(() => {
        ref.current = value;
    });
    return ref;
}
